import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {loadFile, openFile} from '../store/fileActions';
import {selectIsOffline} from '../store/runtimeSlice';
import {colors, radii} from '../theme';
import {formatFileSize} from '../utils/text';
import Avatar from './Avatar';
import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

function Thumbnail({fileKey, fileName}) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [uri, setUri] = useState(null);

  // After a failure the placeholder stays; a tap reports the cause, and reconnecting retries.
  useEffect(() => {
    dispatch(loadFile({fileKey, fileName})).then(setUri, () => setUri(null));
  }, [dispatch, fileKey, fileName, isOffline]);

  return uri ? (
    <Image
      aria-hidden
      source={{uri}}
      resizeMode="contain"
      resizeMethod="resize"
      style={styles.image}
    />
  ) : (
    <Icon name="image-outline" size={40} />
  );
}

/** An uploaded file as a thumbnail or a tile, which opens the system viewer. */
export default function FilePreview({fileKey, fileName, mime, sizeBytes}) {
  const dispatch = useDispatch();
  const pressProps = {
    label: `Open ${fileName}`,
    onPress: () => dispatch(openFile({fileKey, fileName})),
  };

  if (!mime.startsWith('image/')) {
    return (
      <ListRow
        leading={<Avatar icon="document-text" tone="error" />}
        title={fileName}
        detail={`PDF · ${formatFileSize(sizeBytes)}`}
        {...pressProps}
      />
    );
  }
  return (
    <Touchable style={styles.thumbnail} {...pressProps}>
      <Thumbnail key={fileKey} fileKey={fileKey} fileName={fileName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: 200,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.divider,
  },
  image: {width: '100%', height: '100%'},
});
