import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import Screen from '../components/Screen';
import {useEvent} from '../context/EventContext';
import BriefsScreen from '../screens/briefs/BriefsScreen';
import MyBriefScreen from '../screens/briefs/MyBriefScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import MyDocumentsScreen from '../screens/documents/MyDocumentsScreen';
import EventHeader from '../screens/events/EventHeader';
import PeopleScreen from '../screens/members/PeopleScreen';
import ConversationsScreen from '../screens/messages/ConversationsScreen';
import TimelineScreen from '../screens/timeline/TimelineScreen';
import {requestNotificationPermission} from '../store/requestActions';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Timeline', icon: 'time', screen: TimelineScreen},
  {
    name: 'Documents',
    icon: 'shield-checkmark',
    screen: DocumentsScreen,
    vendorScreen: MyDocumentsScreen,
  },
  {name: 'Briefs', icon: 'reader', screen: BriefsScreen, vendorScreen: MyBriefScreen},
  {name: 'Messages', icon: 'chatbubbles', screen: ConversationsScreen},
  {name: 'People', icon: 'people', screen: PeopleScreen},
];

export const TAB_NAMES = TABS.map(tab => tab.name);

const renderTabBar = ({state, navigation}) => (
  <TabBar tabs={TABS} activeIndex={state.index} onSelect={navigation.navigate} />
);

export default function EventTabs() {
  const dispatch = useDispatch();
  const {eventId, isOrganizer} = useEvent();

  // Notifications first become useful when the user is part of an event.
  useEffect(() => {
    dispatch(requestNotificationPermission());
  }, [dispatch]);

  return (
    <Screen>
      <EventHeader />
      <Tab.Navigator backBehavior="none" screenOptions={{headerShown: false}} tabBar={renderTabBar}>
        {TABS.map(({name, screen, vendorScreen = screen}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={isOrganizer ? screen : vendorScreen}
            initialParams={{eventId}}
          />
        ))}
      </Tab.Navigator>
    </Screen>
  );
}
