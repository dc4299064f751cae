import Button from '../../components/Button';
import {toOptions} from '../../components/ChoiceChips';
import {Row} from '../../components/Layout';
import Section from '../../components/Section';
import {useOverlays} from '../../context/OverlayContext';

const IGNORED = 'ignored';
const MAX_NAME_LENGTH = 18;
const FIELDS = {
  start: {label: 'Start'},
  end: {label: 'End'},
  duration: {label: 'Duration'},
  date: {label: 'Date'},
  title: {label: 'Title'},
  note: {label: 'Note'},
  vendors: {label: 'Vendors'},
  phase: {label: 'Phase'},
  fixed: {label: 'Fixed'},
  [IGNORED]: {label: 'Not imported'},
};

/** Shows the field of each column. `onChange` gets the fields of all columns. */
export default function ImportColumns({columns, onChange}) {
  const {chooseOption} = useOverlays();
  const getName = column =>
    [...(column.header || column.sample)].slice(0, MAX_NAME_LENGTH).join('');

  async function changeField(changedColumn) {
    const choice = await chooseOption({
      title: `Read “${getName(changedColumn)}” as`,
      options: toOptions(FIELDS),
      selectedValue: changedColumn.field ?? IGNORED,
    });
    if (choice) {
      const field = choice === IGNORED ? null : choice;
      onChange(columns.map(column => (column === changedColumn ? field : column.field)));
    }
  }

  return (
    <Section title="Columns (tap to change)">
      <Row wrap>
        {columns.map(
          (column, index) =>
            getName(column) !== '' && (
              <Button
                key={index}
                compact
                variant="secondary"
                label={`${FIELDS[column.field ?? IGNORED].label}: “${getName(column)}”`}
                onPress={() => changeField(column)}
              />
            ),
        )}
      </Row>
    </Section>
  );
}
