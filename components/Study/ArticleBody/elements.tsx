import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { EnlargeablePicture } from '@/components/Pictures/EnlargeablePicture';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

import { useArticleContext } from './ArticleContext';

const PICTURE_MAX_HEIGHT = 380;

export function ArticleLink({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const { onOpenLink } = useArticleContext();
  return (
    <Text role="link" onPress={() => onOpenLink(url)} style={styles.link}>
      {children}
    </Text>
  );
}

export function ArticlePicture(props: { imageAsset: string; description: string }) {
  const aspectRatio = useArticleContext().imageAspectRatios[props.imageAsset] ?? 1;
  return <EnlargeablePicture picture={{ ...props, aspectRatio }} maxHeight={PICTURE_MAX_HEIGHT} />;
}

export function CallOut({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isStacked } = useTheme();
  const firstLineStyle = useFirstLineStyle();
  return (
    <View style={styles.callOut}>
      {!isStacked && (
        <View style={firstLineStyle}>
          <Icon name="info" color="primary" />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export interface ListItemProps {
  /** Null for a bullet. */
  itemNumber: number | null;
  children: ReactNode;
}

export function ListItem({ itemNumber, children }: ListItemProps) {
  const styles = useStyles();
  const firstLineStyle = useFirstLineStyle();
  return (
    <View style={styles.listItem}>
      <View style={firstLineStyle}>
        {itemNumber === null ? (
          <View style={styles.bullet} />
        ) : (
          <View style={styles.itemNumber}>
            <AppText variant="label" color="primary" maxScale={1.3} tabular>
              {itemNumber}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Centres a marker on the first line of the body text beside it. */
function useFirstLineStyle() {
  const { textScale } = useTheme();
  return { height: TYPE_SCALE.body.lineHeight * textScale, justifyContent: 'center' } as const;
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    color: colors.primary,
    fontFamily: FONT_FAMILIES.semibold,
    textDecorationLine: 'underline',
  },
  callOut: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primarySurface,
  },
  content: { flex: 1, gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: 10 },
  bullet: {
    width: 6,
    height: 6,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  itemNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
}));
