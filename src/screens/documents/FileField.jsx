import {useState} from 'react';
import Button from '../../components/Button';
import FieldFrame, {useFormField} from '../../components/forms/FieldFrame';
import IconButton from '../../components/IconButton';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import {FILE_SOURCES, useFilePicker} from '../../hooks/useFilePicker';
import {describeError} from '../../utils/errors';
import {formatFileSize} from '../../utils/text';

export default function FileField({name, label}) {
  const pickFile = useFilePicker();
  const {value: file, changeValue, error} = useFormField(name);
  const [pickError, setPickError] = useState(null);

  function chooseFile(source) {
    setPickError(null);
    return pickFile(source).then(changeValue, setPickError);
  }

  return (
    <FieldFrame
      label={label}
      hint={!file && 'PDF, JPEG or PNG, up to 15 MB.'}
      error={pickError ? describeError(pickError) : error}>
      {file ? (
        <ListRow
          icon="document-attach-outline"
          title={file.name}
          detail={file.sizeBytes && formatFileSize(file.sizeBytes)}
          accessory={
            <IconButton icon="close" label="Remove file" onPress={() => changeValue(null)} />
          }
        />
      ) : (
        <Row wrap>
          {FILE_SOURCES.map(source => (
            <Button
              key={source.value}
              compact
              fill
              variant="secondary"
              icon={source.icon}
              label={source.label}
              onPress={() => chooseFile(source.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
