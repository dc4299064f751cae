import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {Column} from '../../components/Layout';
import Text from '../../components/Text';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {openFile} from '../../store/fileActions';
import {buildBrokerMessage, listCoiRequirements} from './coiRequirements';

/** The instructions, COI requirements and blank form of a request. */
export default function RequestDetails({request}) {
  const dispatch = useDispatch();
  const {system} = useDevice();
  const {event, formatter, isOrganizer} = useEvent();
  const requirements = listCoiRequirements(request.coiRequirements);

  if (requirements.length === 0 && !request.instructions && !request.formFileKey) {
    return null;
  }
  return (
    <Card title="What’s required">
      {Boolean(request.instructions) && <Text selectable>{request.instructions}</Text>}
      {requirements.length > 0 && (
        <Column gap="xs">
          {requirements.map(({label, value}) => (
            <Text key={label} selectable secondary>
              {label}: <Text>{value}</Text>
            </Text>
          ))}
        </Column>
      )}
      {request.formFileKey && (
        <Button
          compact
          variant="secondary"
          icon="download-outline"
          label="Open the blank form"
          onPress={() =>
            dispatch(openFile({fileKey: request.formFileKey, fileName: request.formFileName}))
          }
        />
      )}
      {!isOrganizer && request.type === 'coi' && (
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          label="Share with my broker"
          onPress={() => system.shareText(buildBrokerMessage(request, event, formatter))}
        />
      )}
    </Card>
  );
}
