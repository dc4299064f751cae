import {v7 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import {toOptions} from '../../components/ChoiceChips';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import TextField, {EMAIL_INPUT_PROPS} from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {inviteMembers} from '../../services/memberService';
import {selectCurrentMembers} from '../../store/membersSlice';
import {describeError} from '../../utils/errors';
import {ROLES, TRADES} from '../../utils/members';
import {formatCount} from '../../utils/text';
import {createTextSchema} from '../../utils/validation';
import {parseEmailList} from './emailList';

const INITIAL_VALUES = {email: '', role: 'vendor', company: '', trade: ''};

export default function InviteScreen() {
  const {showToast} = useDevice();
  const {sendRequest, closeScreen} = useEventActions();
  const members = useEventSelector(selectCurrentMembers);
  const isMemberEmail = email => members.some(member => member.email === email);

  function findEmailError(text) {
    const {emails, invalidEntries} = parseEmailList(text);
    if (invalidEntries.length > 0) {
      return `“${invalidEntries[0]}” doesn’t look like an email address.`;
    }
    if (emails.length === 0) {
      return 'Enter at least one email address.';
    }
    return emails.every(isMemberEmail) ? describeError({code: 'already_member'}) : null;
  }

  const schema = object({
    email: string().test((text, {createError}) => {
      const message = findEmailError(text);
      return !message || createError({message: () => message});
    }),
    company: createTextSchema('Label'),
  });

  async function sendInvitations({email: text, role, company, trade}) {
    const {emails} = parseEmailList(text);
    const details =
      emails.length === 1 ? {company, trade: (role === 'vendor' && trade) || null} : {};
    const invitations = emails
      .filter(email => !isMemberEmail(email))
      .map(email => ({id: generateUuid(), email, role, ...details}));
    await sendRequest(inviteMembers, {members: invitations}, ['members']);
    showToast({title: `${formatCount(invitations.length, 'invitation')} sent`});
    closeScreen();
  }

  return (
    <FormScreen
      title="Invite people"
      submitLabel="Send invitation"
      initialValues={INITIAL_VALUES}
      schema={schema}
      onSubmit={sendInvitations}>
      {({values}) => {
        const {emails} = parseEmailList(values.email);
        const isSingle = emails.length <= 1;
        const skippedEmails = isSingle ? [] : emails.filter(isMemberEmail);
        return (
          <>
            <TextField
              name="email"
              label="Email addresses"
              hint={
                isSingle ? 'Type one, or paste a whole list.' : `${emails.length} addresses found.`
              }
              multiline
              {...EMAIL_INPUT_PROPS}
            />
            {skippedEmails.length > 0 && (
              <Notice text={`Already part of this event: ${skippedEmails.join(', ')}`} />
            )}
            <ChoiceField
              name="role"
              label="Role"
              options={toOptions(ROLES)}
              hint={
                values.role !== 'vendor' && 'Planners and venues can edit everything in this event.'
              }
            />
            {isSingle && (
              <TextField name="company" label="Company (optional)" autoCapitalize="words" />
            )}
            {isSingle && values.role === 'vendor' && (
              <ChoiceField name="trade" label="Trade (optional)" options={toOptions(TRADES)} />
            )}
          </>
        );
      }}
    </FormScreen>
  );
}
