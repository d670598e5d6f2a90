import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AstRenderer,
  tokensToAST,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { spacing } from '../../config/theme';
import { tokenizeBlocks } from '../../domain/richText/markdown';
import { memoizeByString } from '../../domain/memoize';
import { Heading } from './Heading';
import { ListItem } from './ListItem';
import { Paragraph } from './Paragraph';

const BULLET = '•';

/** Returns a marker if the nearest two ancestors are a list item's first paragraph and that item. */
function getListMarker([paragraph, item, list]: ASTNode[]): string | undefined {
  if (item?.type !== 'list_item' || paragraph.index > 0) {
    return undefined;
  }
  return list.type === 'bullet_list' ? BULLET : item.attributes.marker;
}

function renderList(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View key={node.key} style={styles.list}>
      {children}
    </View>
  );
}

const RULES: RenderRules = {
  paragraph: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  heading3: node => (
    <Heading
      key={node.key}
      inlineSource={node.children[0].content}
      isFirstBlock={node.index === 0}
    />
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children) => <ListItem key={node.key}>{children}</ListItem>,
  inline: (node, _children, ancestors) => (
    <Paragraph
      key={node.key}
      inlineSource={node.content}
      listMarker={getListMarker(ancestors)}
    />
  ),
  unknown: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
};

const renderer = new AstRenderer(RULES, {});

/** Returns the elements of the blocks of `source`. Caching also keeps their generated keys stable. */
export const renderMarkdown = memoizeByString((source): ReactNode[] =>
  tokensToAST(tokenizeBlocks(source)).map(node =>
    renderer.renderNode(node, []),
  ),
);

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
