import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {
  useRegistrationsQuery,
  useResultsQuery,
  useStandingsQuery,
} from '../../store/eventsApi';
import {Loaded} from '../../ui/states/Loaded';
import {messages as eventMessages} from '../event/messages';
import {ResultsForm} from './ResultsForm';

interface EditResultsProps {
  event: RaceEvent;
}

export const EditResults: FC<EditResultsProps> = ({
  event: {id, startsAt, status},
}) => {
  const registrations = useRegistrationsQuery(id);
  const standings = useStandingsQuery(id);
  const results = useResultsQuery(id);
  const queries = [registrations, standings, results];
  const task = status === 'official' ? 'correct' : 'publish';
  useTopBar(useText()(eventMessages[task]));

  const query = {
    data: registrations.data &&
      standings.data &&
      results.data && {
        startsAt,
        registrations: registrations.data.items,
        standings: standings.data.standings,
        published: results.data.results,
      },
    error: queries.find(({error}) => error)?.error,
    refetch: () => queries.forEach(({refetch}) => refetch()),
  };
  return (
    <Loaded query={query}>
      {sources => <ResultsForm eventId={id} sources={sources} />}
    </Loaded>
  );
};
