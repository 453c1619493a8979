import type { ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { HeroCard } from '../../../components/ui/HeroCard';

export function Hero({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <HeroCard>
      <AppText role="heading" size="headline" tone="onHero">
        {title}
      </AppText>
      <AppText tone="onHero">{body}</AppText>
    </HeroCard>
  );
}
