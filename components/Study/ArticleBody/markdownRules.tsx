import { StyleSheet, Text, View } from 'react-native';
import type { ASTNode, RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { ArticleTable } from '@/components/Study/ArticleTable';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';

import { ArticleLink, ArticlePicture, CallOut, ListItem } from './elements';

function getPlainText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getPlainText).join('');
}

function getTableRows(table: ASTNode): string[][] {
  return table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getPlainText));
}

function createHeadingRule(level: 2 | 3): RenderRules[string] {
  return function renderHeading(node) {
    return (
      <AppText
        key={node.key}
        role="heading"
        aria-level={level}
        variant={level === 2 ? 'question' : 'heading'}
        style={styles.heading}
      >
        {getPlainText(node)}
      </AppText>
    );
  };
}

const renderList: RenderRules[string] = (node, children) => (
  <View key={node.key} style={styles.list}>
    {children}
  </View>
);

/** All text goes through `AppText`, so that it follows the theme and the text scale. */
export const MARKDOWN_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: createHeadingRule(2),
  heading3: createHeadingRule(3),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  text: (node) => node.content,
  softbreak: () => ' ',
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  link: (node, children) => (
    <ArticleLink key={node.key} url={String(node.attributes.href)}>
      {children}
    </ArticleLink>
  ),
  image: ({ key, attributes }) => (
    <ArticlePicture
      key={key}
      imageAsset={String(attributes.src)}
      description={String(attributes.alt)}
    />
  ),
  blockquote: (node, children) => <CallOut key={node.key}>{children}</CallOut>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <ListItem key={node.key} itemNumber={list?.type === 'ordered_list' ? node.index + 1 : null}>
      {children}
    </ListItem>
  ),
  table: (node) => <ArticleTable key={node.key} rows={getTableRows(node)} />,
};

const styles = StyleSheet.create({
  body: { gap: 14 },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  list: { gap: SPACING.sm },
  strong: { fontFamily: FONT_FAMILIES.semibold },
});
