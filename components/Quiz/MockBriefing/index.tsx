import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BusIllustration } from '@/components/Brand/BusIllustration';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { FigureRow, type FigureRowProps } from '@/components/Indicators/FigureRow';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { SPACING } from '@/constants/layout';

export interface MockBriefingProps {
  title: string;
  figures: FigureRowProps['figures'];
  notice?: ReactNode;
  rules: Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>[];
  startLabel: string;
  onStart(): void;
  /** Drawn below the rules. */
  children?: ReactNode;
}

/** The start screen of a mock of any kind. */
export function MockBriefing(props: MockBriefingProps) {
  const { title, figures, notice, rules, startLabel, onStart, children } = props;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <Card style={styles.summary}>
          <BusIllustration width={220} withStreet />
          <FigureRow figures={figures} />
        </Card>
        {notice}
        <RowGroup>
          {rules.map((rule) => (
            <ListRow key={rule.title} {...rule} />
          ))}
        </RowGroup>
        {children}
      </ScreenBody>
      <ScreenFooter primary={<ActionButton label={startLabel} onPress={onStart} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg },
});
