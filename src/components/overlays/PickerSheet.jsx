import Button from '../Button';
import {Row} from '../Layout';
import Sheet from './Sheet';

export default function PickerSheet({title, onCancel, onDone, children}) {
  return (
    <Sheet title={title} onDismiss={onCancel}>
      {children}
      <Row>
        <Button fill variant="secondary" label="Cancel" onPress={onCancel} />
        <Button fill label="Done" onPress={onDone} />
      </Row>
    </Sheet>
  );
}
