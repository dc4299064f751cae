import {FormikProvider, useFormik, useFormikContext} from 'formik';
import {ApiError, describeError} from '../../utils/errors';
import Button from '../Button';
import Notice from '../Notice';

/**
 * A Formik form that shows the failure of `onSubmit` beside the field that the server names.
 * `fieldAliases` maps an API field to the form field that has another name.
 */
export default function Form({initialValues, schema, fieldAliases = {}, onSubmit, children}) {
  async function submitValues(values, {setFieldError, setStatus}) {
    setStatus(undefined);
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        console.error(error);
      }
      const fieldName = Object.keys(error.fields ?? {})
        .map(path => path.split('.').pop())
        .map(name => fieldAliases[name] ?? name)
        .find(name => name in values);
      if (fieldName) {
        setFieldError(fieldName, describeError(error));
      } else {
        setStatus({error});
      }
    }
  }

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnBlur: false,
    onSubmit: submitValues,
  });
  return (
    <FormikProvider value={formik}>
      {typeof children === 'function' ? children(formik) : children}
    </FormikProvider>
  );
}

/** Shows a failure of the submission that belongs to no field. */
export function SubmitError() {
  const {status} = useFormikContext();
  return status ? <Notice tone="error" text={describeError(status.error)} /> : null;
}

export function SubmitButton({label, ...props}) {
  const {status, isSubmitting, submitForm} = useFormikContext();
  return (
    <Button
      label={status?.error.code === 'network' ? 'Retry' : label}
      isBusy={isSubmitting}
      onPress={() => isSubmitting || submitForm()}
      {...props}
    />
  );
}
