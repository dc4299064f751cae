import {v7 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import ListRow from '../../components/ListRow';
import {useDevice} from '../../context/DeviceContext';
import {useEventActions} from '../../hooks/useEventActions';

const schema = object({text: string().trim().required('Paste your timeline, or choose a file.')});

export default function ImportScreen() {
  const {files, pickers} = useDevice();
  const {openScreen} = useEventActions();

  async function previewFile() {
    const pickedFile = await pickers.pickSpreadsheet();
    return (
      pickedFile &&
      openScreen('ImportPreview', {file: await files.storeFile(pickedFile, generateUuid())})
    );
  }

  async function previewText({text}) {
    openScreen('ImportPreview', {file: await files.storeText(text, generateUuid())});
  }

  return (
    <FormScreen
      title="Import moments"
      subtitle="Nothing is saved until you confirm."
      submitLabel="Preview"
      initialValues={{text: ''}}
      schema={schema}
      onSubmit={previewText}>
      <ListRow
        icon="grid-outline"
        title="Choose a spreadsheet"
        detail="CSV or XLSX, up to 5 MB."
        onPress={previewFile}
      />
      <TextField
        name="text"
        label="Or paste a timeline"
        hint="One moment per line, like “4:30 PM – Ceremony”."
        multiline
        autoCorrect={false}
      />
    </FormScreen>
  );
}
