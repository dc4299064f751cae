import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {usePalette} from '../context/PaletteContext';

export default function Icon({name, size = 22, color}) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.control} />;
}
