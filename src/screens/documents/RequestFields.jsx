/** The form fields that a document request and a venue's document rule share. */
import {useFormikContext} from 'formik';
import {object} from 'yup';
import {toOptions} from '../../components/ChoiceChips';
import ChoiceField from '../../components/forms/ChoiceField';
import SwitchField from '../../components/forms/SwitchField';
import TextField from '../../components/forms/TextField';
import Section from '../../components/Section';
import {DOCUMENT_TYPES} from '../../utils/documents';
import {createIntegerSchema, createTextSchema, parseInteger} from '../../utils/validation';
import FileField from './FileField';

const DEFAULT_TITLES = {coi: 'Certificate of insurance', venue_doc: '', other: ''};

export const requestSchema = object({
  title: createTextSchema('Title').required('Name the document.'),
  instructions: createTextSchema('Note'),
  certificateHolder: createTextSchema('Note'),
  additionalInsured: createTextSchema('Note'),
  minPerOccurrence: createIntegerSchema('CoverageAmount'),
  minAggregate: createIntegerSchema('CoverageAmount'),
});

export function toRequestValues({
  type = 'coi',
  title = DEFAULT_TITLES.coi,
  required = true,
  instructions,
  formFileKey,
  formFileName,
  coiRequirements,
} = {}) {
  return {
    type,
    title,
    required,
    instructions: instructions ?? '',
    form: formFileKey ? {fileKey: formFileKey, name: formFileName} : null,
    certificateHolder: coiRequirements?.certificateHolder ?? '',
    additionalInsured: coiRequirements?.additionalInsured ?? '',
    minPerOccurrence: String(coiRequirements?.minPerOccurrence ?? ''),
    minAggregate: String(coiRequirements?.minAggregate ?? ''),
    requiresLiquorLiability: coiRequirements?.requiresLiquorLiability ?? false,
  };
}

export function toRequestFields(values) {
  const {type, title, required, instructions, form} = values;
  const coiRequirements = {
    certificateHolder: values.certificateHolder.trim(),
    additionalInsured: values.additionalInsured.trim(),
    minPerOccurrence: parseInteger(values.minPerOccurrence) || null,
    minAggregate: parseInteger(values.minAggregate) || null,
    requiresLiquorLiability: values.requiresLiquorLiability,
  };
  return {
    type,
    title: title.trim(),
    required,
    instructions,
    formFileKey: form?.fileKey ?? null,
    coiRequirements: type === 'coi' ? coiRequirements : null,
  };
}

/** Returns the blank form if it still has to be uploaded. */
export function getNewFormFile({type, form}) {
  return type !== 'coi' && form && !form.fileKey ? form : undefined;
}

/** `children` are the fields that go between the title and the requirements. */
export default function RequestFields({isTypeEditable, children}) {
  const {values, setValues} = useFormikContext();

  function changeType(type) {
    const hasDefaultTitle = values.title === DEFAULT_TITLES[values.type];
    setValues({...values, type, title: hasDefaultTitle ? DEFAULT_TITLES[type] : values.title});
  }

  return (
    <>
      {isTypeEditable && (
        <ChoiceField
          name="type"
          label="Type"
          options={toOptions(DOCUMENT_TYPES)}
          onChange={changeType}
        />
      )}
      <TextField name="title" label="Title" />
      {children}
      <SwitchField name="required" label="Required" hint="Counts toward the event’s compliance." />
      {values.type === 'coi' ? (
        <Section title="What the venue requires (optional)">
          <TextField
            name="certificateHolder"
            label="Certificate holder"
            placeholder="Name and address"
            multiline
          />
          <TextField name="additionalInsured" label="Additional insured" multiline />
          <TextField
            name="minPerOccurrence"
            label="Minimum per occurrence ($)"
            inputMode="numeric"
          />
          <TextField name="minAggregate" label="Minimum aggregate ($)" inputMode="numeric" />
          <SwitchField name="requiresLiquorLiability" label="Liquor liability" />
        </Section>
      ) : (
        <FileField name="form" label="Blank form to fill in (optional)" />
      )}
      <TextField name="instructions" label="Instructions (optional)" multiline />
    </>
  );
}
