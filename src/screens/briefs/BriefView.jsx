import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ContactButtons from '../../components/ContactButtons';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useDevice} from '../../context/DeviceContext';
import {useEventSelector} from '../../hooks/useEventSelector';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {shareExport} from '../../store/fileActions';
import {selectCurrentMembers} from '../../store/membersSlice';
import {SUBMISSION_STATUSES, needsUpload} from '../../utils/documents';
import {ROLES} from '../../utils/members';
import {getQuestionIcon} from '../../utils/questions';
import {joinDetails} from '../../utils/text';
import {formatAnswer} from './answers';
import {markChanges} from './briefStatus';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

function BriefLine({icon, title, detail, change, children}) {
  const isRemoved = change === 'Removed';
  return (
    <Row gap="ms">
      {icon && <Icon name={icon} />}
      <Column fill gap="xxs">
        <Text variant="label" selectable struckThrough={isRemoved}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text secondary selectable struckThrough={isRemoved}>
            {detail}
          </Text>
        )}
        {change && (
          <Row>
            <Chip label={change} icon="flash" tone="warning" />
          </Row>
        )}
      </Column>
      {!isRemoved && children}
    </Row>
  );
}

function ArrivalCard({body, previousBody, formatter}) {
  const {system} = useDevice();
  const getDock = ({requirements}) =>
    requirements.find(requirement => requirement.key === 'load_in')?.venueAnswer;
  const getVenue = ({venueName, venueAddress}) => `${venueName} ${venueAddress}`.trim();
  const getChange = getValue =>
    previousBody && getValue(previousBody) !== getValue(body) ? 'Changed' : null;

  return (
    <Card title="Arrive">
      <Row wrap>
        {body.arrivesAt && (
          <Text variant="display" tabular>
            {formatter.formatTime(body.arrivesAt)}
          </Text>
        )}
        <Text variant="rowTitle" secondary>
          {formatter.formatDate(body.arrivesAt ?? body.startsAt)}
        </Text>
        {getChange(({arrivesAt}) => arrivesAt) && (
          <Chip label="Changed" icon="flash" tone="warning" />
        )}
      </Row>
      {getVenue(body) !== '' && (
        <BriefLine
          icon="location-outline"
          title={body.venueName || 'Venue'}
          detail={body.venueAddress}
          change={getChange(getVenue)}>
          <IconButton
            icon="navigate-outline"
            label="Directions"
            onPress={() =>
              system.openUrl(
                `${MAP_URL_PREFIX}${encodeURIComponent(body.venueAddress || body.venueName)}`,
              )
            }
          />
        </BriefLine>
      )}
      {getDock(body) && (
        <BriefLine
          icon="enter-outline"
          title="Dock"
          detail={getDock(body)}
          change={getChange(getDock)}
        />
      )}
    </Card>
  );
}

/** Lists `brief.body[field]`, with the props that `getLineProps` returns for each item. */
function BriefSection({title, brief, field, getLineProps}) {
  const lines = markChanges(brief.body[field], brief.previousBody?.[field]);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {lines.map(({item, change}) => (
        <BriefLine key={item.id} change={change} {...getLineProps(item)} />
      ))}
    </Card>
  );
}

export default function BriefView({brief}) {
  const dispatch = useDispatch();
  const {body, previousBody} = brief;
  const formatter = useTimeFormatter(body.timeZone);
  const contacts = useEventSelector(selectCurrentMembers).filter(member =>
    body.contactIds.includes(member.id),
  );

  const describeMoment = moment => ({
    title: moment.title,
    detail: joinDetails(
      formatter.formatPeriod(moment),
      formatter.formatShortDate(moment.startsAt),
      moment.note,
    ),
  });
  const describeRequirement = ({key, label, answerType, vendorAnswer, venueAnswer}) => ({
    icon: getQuestionIcon({key}),
    title:
      vendorAnswer === null
        ? label
        : `${label}: ${formatAnswer(answerType, vendorAnswer, formatter)}`,
    detail: venueAnswer,
  });
  const describeDocument = document => ({
    title: document.title,
    detail: needsUpload(document) && `Due ${formatter.formatShortDate(document.dueAt)}`,
    children: <Chip {...SUBMISSION_STATUSES[document.status]} />,
  });
  const sharePdf = () =>
    dispatch(
      shareExport({
        path: `/events/${brief.eventId}/briefs/${brief.id}/pdf`,
        title: `Brief - ${body.eventName}`,
        extension: 'pdf',
      }),
    );

  return (
    <>
      <ArrivalCard body={body} previousBody={previousBody} formatter={formatter} />
      <BriefSection
        title="Your moments"
        brief={brief}
        field="moments"
        getLineProps={describeMoment}
      />
      <BriefSection
        title="Logistics"
        brief={brief}
        field="requirements"
        getLineProps={describeRequirement}
      />
      <BriefSection
        title="Documents"
        brief={brief}
        field="documents"
        getLineProps={describeDocument}
      />
      <Card title="Contacts">
        {contacts.map(contact => (
          <BriefLine
            key={contact.id}
            title={contact.displayName}
            detail={joinDetails(ROLES[contact.role].label, contact.phone)}>
            <ContactButtons member={contact} />
          </BriefLine>
        ))}
      </Card>
      <Button
        compact
        variant="secondary"
        icon="share-outline"
        label="Share as PDF"
        onPress={sharePdf}
      />
    </>
  );
}
