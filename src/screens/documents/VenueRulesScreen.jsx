import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import Section from '../../components/Section';
import Text from '../../components/Text';
import {useOverlays} from '../../context/OverlayContext';
import {selectVenueRules} from '../../store/settingsSlice';
import {enqueueWrites} from '../../store/writeActions';
import {DOCUMENT_TYPES} from '../../utils/documents';
import {formatCount, joinDetails} from '../../utils/text';

export const VENUE_RULES_WRITE = {type: 'saveVenueRules', description: 'Your venue rules'};

export default function VenueRulesScreen({navigation}) {
  const dispatch = useDispatch();
  const {confirmAction} = useOverlays();
  const rules = useSelector(selectVenueRules);

  async function deleteRule(rule) {
    if (
      await confirmAction({
        title: `Delete “${rule.title}”?`,
        text: 'Events that already ask for it keep their request.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await dispatch(
        enqueueWrites({
          ...VENUE_RULES_WRITE,
          rules: {...rules, documentRules: rules.documentRules.filter(other => other !== rule)},
        }),
      );
    }
  }

  return (
    <Screen palette="primary">
      <Header title="Venue rules" />
      {rules ? (
        <ScrollBody>
          <Text secondary>
            These are added to every event you create. In an event you join, add them from its
            Documents tab.
          </Text>
          <Section title="Documents from every vendor">
            {rules.documentRules.map((rule, ruleIndex) => (
              <ListRow
                key={ruleIndex}
                icon={DOCUMENT_TYPES[rule.type].icon}
                title={rule.title}
                detail={`Due ${formatCount(rule.dueDaysBefore, 'day')} before the event`}
                accessory={
                  <IconButton
                    icon="trash-outline"
                    label={`Delete ${rule.title}`}
                    onPress={() => deleteRule(rule)}
                  />
                }
                onPress={() => navigation.navigate('VenueRuleForm', {ruleIndex})}
              />
            ))}
            <Button
              compact
              variant="secondary"
              icon="add"
              label="Add document"
              onPress={() =>
                navigation.navigate('VenueRuleForm', {ruleIndex: rules.documentRules.length})
              }
            />
          </Section>
          <Section title="Logistics">
            <ListRow
              icon="map-outline"
              title="Venue answers"
              detail={
                joinDetails(...Object.values(rules.answers)) || 'Dock, parking, Wi-Fi and meals'
              }
              detailLineCount={3}
              onPress={() => navigation.navigate('VenueAnswers')}
            />
          </Section>
        </ScrollBody>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
