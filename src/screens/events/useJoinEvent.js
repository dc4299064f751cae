import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {acceptInvitation} from '../../services/memberService';
import {requestNewEvent} from '../../store/requestActions';

/** Returns a function that redeems an invite code and opens its event. */
export function useJoinEvent() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async function joinEvent(code) {
    const {id, role, compliance} = await dispatch(requestNewEvent(acceptInvitation, {code}));
    const mayOweDocuments =
      role === 'vendor' && compliance.approvedCount < compliance.requiredCount;
    const params = {eventId: id, screen: mayOweDocuments ? 'Documents' : 'Timeline'};
    navigation.reset({index: 1, routes: [{name: 'Events'}, {name: 'EventHome', params}]});
  };
}
