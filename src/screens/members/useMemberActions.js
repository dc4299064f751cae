import {useNavigation} from '@react-navigation/native';
import {toOptions} from '../../components/ChoiceChips';
import {useDevice} from '../../context/DeviceContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import * as memberService from '../../services/memberService';
import {selectVendors} from '../../store/membersSlice';
import {ROLES, TRADES, toMemberOption} from '../../utils/members';

const NO_REPLACEMENT_OPTION = {value: null, label: 'Nobody', icon: 'close-outline'};

export function useMemberActions(member) {
  const navigation = useNavigation();
  const {showToast} = useDevice();
  const {chooseOption, confirmAction} = useOverlays();
  const {sendRequest, closeScreen} = useEventActions();
  const otherVendors = useEventSelector(selectVendors).filter(vendor => vendor.id !== member.id);
  const memberId = member.id;
  const isVendor = member.role === 'vendor';

  const updateMember = patch =>
    sendRequest(memberService.updateMember, {memberId, patch}, ['members', 'event']);

  async function resendInvitation() {
    await sendRequest(memberService.resendInvitation, {memberId}, ['members']);
    showToast({title: 'Invitation sent again', text: 'The old code no longer works.'});
  }

  async function changeRole() {
    const role = await chooseOption({
      title: 'Role in this event',
      options: toOptions(ROLES),
      selectedValue: member.role,
    });
    if (!role || role === member.role) {
      return;
    }
    const promotionText = `They’ll be able to edit everything and see every vendor’s documents.${isVendor ? ' Their own uploads, answers and tags are removed.' : ''}`;
    const isConfirmed = await confirmAction({
      title: `Change ${member.displayName} to ${ROLES[role].label.toLowerCase()}?`,
      text: role === 'vendor' ? 'They’ll no longer be able to edit this event.' : promotionText,
      confirmLabel: 'Change role',
    });
    if (isConfirmed) {
      await updateMember({role});
    }
  }

  async function changeTrade() {
    const trade = await chooseOption({
      title: 'Trade in this event',
      options: toOptions(TRADES),
      selectedValue: member.trade,
    });
    return trade && updateMember({trade});
  }

  async function removeMember() {
    const replacementId =
      isVendor && otherVendors.length > 0
        ? await chooseOption({
            title: 'Who takes over their moments and requests?',
            options: [NO_REPLACEMENT_OPTION, ...otherVendors.map(toMemberOption)],
          })
        : null;
    const isConfirmed =
      replacementId !== undefined &&
      (await confirmAction({
        title: `Remove ${member.displayName}?`,
        text: `They lose access at once.${isVendor ? ' Their uploads and answers are discarded.' : ''} Past messages stay.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await sendRequest(memberService.removeMember, {memberId, replacementId}, ['members']);
      closeScreen();
    }
  }

  async function leaveEvent() {
    const isConfirmed = await confirmAction({
      title: 'Leave this event?',
      text: 'You’ll need a new invitation to get back in.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(memberService.removeMember, {memberId}, ['event']);
      navigation.popToTop();
    }
  }

  return {resendInvitation, changeRole, changeTrade, removeMember, leaveEvent};
}
