import {useField} from 'formik';
import {StyleSheet} from 'react-native';
import {usePalette} from '../../context/PaletteContext';
import {radii, sizes, spacing, typography} from '../../theme';
import {Column, Row} from '../Layout';
import Text from '../Text';

/** Returns the state of the form field `name` and the style of its input box. */
export function useFormField(name) {
  const palette = usePalette();
  const [{value}, {touched, error}, {setValue}] = useField(name);
  const visibleError = touched ? error : undefined;
  const boxStyle = [
    styles.box,
    {
      color: palette.text,
      backgroundColor: palette.input,
      borderColor: visibleError ? palette.errorText : palette.inputBorder,
    },
  ];

  // Discards Formik's validation promise, which would put the calling control in its busy state.
  function changeValue(newValue) {
    setValue(newValue);
  }
  return {value, changeValue, error: visibleError, boxStyle};
}

/** Places the label above an input, and its error or hint below. */
export default function FieldFrame({label, hint, error, children}) {
  const palette = usePalette();
  return (
    <Column gap="xs">
      {label && <Text variant="chip">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="detail" color={palette.errorText}>
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="detail" secondary>
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Places two fields side by side. */
export function FieldPair({children: [first, second]}) {
  return (
    <Row gap="ms" style={styles.pair}>
      <Column style={styles.firstField}>{first}</Column>
      <Column style={styles.secondField}>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    ...typography.input,
  },
  pair: {alignItems: 'flex-start'},
  firstField: {flex: 4},
  secondField: {flex: 3},
});
