import type { Session } from '@petrol/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { fromMapTo } from '@/navigation/moves';
import { isAtPump, stageOf } from '@/rules/refuel-stage';
import { wordsFor } from '@/rules/refuel-words';
import type { News } from '../banner';
import { Screen } from '../screen';
import { RefuelSteps } from './refuel-steps';
import { StageHeading } from './stage-heading';

interface Props {
  session: Session;
  reconnecting: boolean;
  news?: News | null;
  footer?: ReactNode;
  children: ReactNode;
}

const reconnectingNews = (atPump: boolean): News => ({
  tone: 'warning',
  icon: 'cloud-offline-outline',
  title: 'Reconnecting…',
  message: `This is the last known state.${atPump ? ' Pump and payment work without your phone.' : ''}`,
});

/** What every stage of a refuel shares: the heading that says where things stand, and the state of the line. */
export function RefuelFrame({ session, reconnecting, news, footer, children }: Props): ReactElement {
  const navigation = useNavigation();
  const stage = stageOf(session);
  const atPump = isAtPump(stage);
  const waiting = ['RELEASING', 'CANCELLING', 'FUELLING', 'CHARGING'].includes(stage) && !reconnecting;
  return (
    <Screen
      title="Your refuel"
      onBack={() => navigation.dispatch(fromMapTo())}
      pinned={(atPump || stage === 'CHARGING') && <RefuelSteps current="Fuel" />}
      news={reconnecting ? reconnectingNews(atPump) : news}
      footer={footer}
    >
      <StageHeading {...wordsFor(session)} waiting={waiting} />
      {children}
    </Screen>
  );
}
