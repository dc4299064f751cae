import zones from '@vvo/tzdb/raw-time-zones.json';
import Button from '../../components/Button';
import SelectField from '../../components/forms/SelectField';
import {useOverlays} from '../../context/OverlayContext';
import {joinDetails} from '../../utils/text';

const formatZoneName = name => name.replace(/_/g, ' ');

function listZoneOptions() {
  return zones.map(zone => ({
    value: zone.name,
    label: formatZoneName(zone.name),
    detail: joinDetails(zone.alternativeName, zone.mainCities.slice(0, 3).join(', ')),
    keywords: formatZoneName(
      [zone.countryName, zone.abbreviation, ...zone.mainCities, ...zone.group].join(' '),
    ),
  }));
}

/** Edits the form field `timeZone`. A `suggestion` that differs from `value` is offered in one tap. */
export default function TimeZoneField({suggestion, value, onChange}) {
  const {chooseOption} = useOverlays();
  return (
    <>
      <SelectField
        name="timeZone"
        label="Time zone"
        hint={suggestion && suggestion === value && 'Suggested from the address'}
        formatValue={formatZoneName}
        pickValue={selectedValue =>
          chooseOption({title: 'Time zone', options: listZoneOptions(), selectedValue})
        }
        onChange={onChange}
      />
      {suggestion && suggestion !== value && (
        <Button
          compact
          variant="translucent"
          icon="location-outline"
          label={`Use ${formatZoneName(suggestion)}`}
          onPress={() => onChange(suggestion)}
        />
      )}
    </>
  );
}
