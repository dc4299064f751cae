import {useOverlays} from '../../context/OverlayContext';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectVendors} from '../../store/membersSlice';
import {toMemberOption} from '../../utils/members';
import SelectField from './SelectField';

export default function VendorsField(props) {
  const vendors = useEventSelector(selectVendors);
  const {chooseOption} = useOverlays();
  const findVendors = ids => vendors.filter(vendor => ids.includes(vendor.id));

  return (
    <SelectField
      placeholder="None"
      formatValue={ids =>
        findVendors(ids)
          .map(vendor => vendor.displayName)
          .join(', ')
      }
      pickValue={ids =>
        chooseOption({
          title: props.label,
          options: vendors.map(toMemberOption),
          initialValues: findVendors(ids).map(vendor => vendor.id),
          emptyText: 'No vendors found. Invite them from People.',
        })
      }
      {...props}
    />
  );
}
