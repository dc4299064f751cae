import {StyleSheet} from 'react-native';
import Text from '../../components/Text';
import {useDevice} from '../../context/DeviceContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {tones} from '../../theme';
import {splitLinks} from './links';

function Link({text, url}) {
  const {system} = useDevice();
  const {runAction} = useAsyncAction(() => system.openUrl(url));
  return (
    <Text role="link" color={tones.information.color} style={styles.link} onPress={runAction}>
      {text}
    </Text>
  );
}

export default function LinkedText({text}) {
  return (
    <Text selectable>
      {splitLinks(text).map((segment, index) =>
        segment.url ? <Link key={index} {...segment} /> : segment.text,
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
