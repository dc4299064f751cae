import {useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useOverlays} from '../../context/OverlayContext';
import {colors} from '../../theme';
import Button from '../Button';
import Footer from '../Footer';
import Header from '../Header';
import {Row} from '../Layout';
import Screen from '../Screen';
import {ScrollBody} from '../ScrollViews';
import Text from '../Text';
import Form, {SubmitButton, SubmitError} from './Form';

function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {confirmAction} = useOverlays();

  usePreventRemove(hasUnsavedChanges && isFocused, async ({data}) => {
    const isConfirmed = await confirmAction({
      title: 'Discard changes?',
      text: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}

function FormActions({submitLabel}) {
  const navigation = useNavigation();
  const {dirty, isSubmitting, isValid, submitCount} = useFormikContext();
  useDiscardConfirmation(dirty && !isSubmitting);

  return (
    <Footer>
      <SubmitError />
      {submitCount > 0 && !isValid && (
        <Text variant="detail" color={colors.errorOnPrimary} centered>
          Check the marked fields.
        </Text>
      )}
      <Row gap="ms">
        <Button variant="translucent" label="Cancel" onPress={() => navigation.goBack()} />
        <SubmitButton fill label={submitLabel} />
      </Row>
    </Footer>
  );
}

/** A create or edit form with a fixed footer. It asks before discarding changes. */
export default function FormScreen({
  title,
  subtitle,
  submitLabel = 'Save',
  children,
  ...formProps
}) {
  return (
    <Form {...formProps}>
      {formik => (
        <Screen palette="primary">
          <Header title={title} subtitle={subtitle} />
          <ScrollBody>{typeof children === 'function' ? children(formik) : children}</ScrollBody>
          <FormActions submitLabel={submitLabel} />
        </Screen>
      )}
    </Form>
  );
}
