import {useDispatch, useSelector} from 'react-redux';
import {selectUploadProgress} from '../store/runtimeSlice';
import {retryWrite} from '../store/writeActions';
import Button from './Button';
import {Column} from './Layout';
import ProgressBar from './ProgressBar';
import Text from './Text';

/** The progress of a queued write that has a file, or its failure with "Retry". */
export default function UploadStatus({write}) {
  const dispatch = useDispatch();
  const progress = useSelector(state => selectUploadProgress(state, write.id));

  if (!write.hasFailed) {
    return (
      <ProgressBar label={`Uploading ${write.file.name}`} fraction={write.fileKey ? 1 : progress} />
    );
  }
  return (
    <Column>
      <Text variant="detail" secondary>
        Not uploaded yet. It’s saved on this phone.
      </Text>
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label="Retry"
        onPress={() => dispatch(retryWrite(write))}
      />
    </Column>
  );
}
