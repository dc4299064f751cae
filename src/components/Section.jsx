import {Column} from './Layout';
import Text from './Text';

export default function Section({title, children}) {
  return (
    <Column>
      <Text role="heading" variant="label" secondary>
        {title}
      </Text>
      {children}
    </Column>
  );
}
