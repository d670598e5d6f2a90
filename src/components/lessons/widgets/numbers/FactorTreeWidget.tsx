import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Path, Rect } from 'react-native-svg';
import { colors, spacing } from '../../../../config/theme';
import { sumValues } from '../../../../domain/widgets/arithmetic';
import {
  type FactorNode,
  type FactorTreeConfig,
  factorTreeModel,
  findActiveLeaf,
  listLeaves,
  listSplits,
} from '../../../../domain/widgets/numbers/factorTree';
import { Button } from '../../../common/Button';
import { ButtonRow } from '../../../common/ButtonRow';
import { Typography } from '../../../common/Typography';
import { Block } from '../Block';
import { MAX_CONTROL_WIDTH } from '../Stepper';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';

const LEVEL_HEIGHT = 48;
const NODE_SIZE = 34;
const MAX_LEAF_PITCH = 68;

function measureDepth(node: FactorNode): number {
  return 1 + Math.max(0, ...node.children.map(measureDepth));
}

interface SubtreeProps {
  node: FactorNode;
  y: number;
  activeLeaf?: FactorNode;
  getX(node: FactorNode): number;
}

function Subtree({ node, y, activeLeaf, getX }: SubtreeProps): ReactNode {
  const x = getX(node);
  const isPrime = listSplits(node.value).length === 0;
  const compositeTone = node.children.length === 0 ? 'amber' : 'gray';
  const bounds = {
    x: x - NODE_SIZE / 2,
    y: y - NODE_SIZE / 2,
    width: NODE_SIZE,
    height: NODE_SIZE,
  };
  const radius = isPrime ? NODE_SIZE / 2 : 7;
  return (
    <>
      {node.children.map((child, index) => (
        <G key={index}>
          <Line
            x1={x}
            y1={y}
            x2={getX(child)}
            y2={y + LEVEL_HEIGHT}
            stroke={colors.iconMuted}
            strokeWidth={2.5}
          />
          <Subtree
            node={child}
            y={y + LEVEL_HEIGHT}
            activeLeaf={activeLeaf}
            getX={getX}
          />
        </G>
      ))}
      {node === activeLeaf && (
        <Path
          d={`M${x} ${y}l-18 36M${x} ${y}l18 36`}
          stroke={colors.accentBorder}
          strokeWidth={2.5}
          strokeDasharray="3 5"
          strokeLinecap="round"
        />
      )}
      <Rect {...bounds} rx={radius} fill={colors.surface} />
      <Block
        {...bounds}
        radius={radius}
        tone={isPrime ? 'green' : compositeTone}
        label={node.value}
        labelSize={18}
      />
    </>
  );
}

export function FactorTreeWidget({
  config,
}: WidgetProps<FactorTreeConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(factorTreeModel, config);
  const trees = widget.state;
  const leaves = trees.flatMap(listLeaves);
  const activeLeaf = findActiveLeaf(trees);
  const leafPitch = Math.min(
    MAX_LEAF_PITCH * trees.length,
    CANVAS_WIDTH / leaves.length,
  );

  function getNodeX(node: FactorNode): number {
    if (node.children.length > 0) {
      return sumValues(node.children.map(getNodeX)) / node.children.length;
    }
    return (
      CANVAS_WIDTH / 2 +
      (leaves.indexOf(node) - (leaves.length - 1) / 2) * leafPitch
    );
  }

  return (
    <WidgetCard
      widget={widget}
      instruction={t('factorTree.instruction')}
      controls={
        activeLeaf && (
          <View style={styles.choices}>
            <Typography variant="bodyBold" align="center">
              {t('factorTree.split', { value: activeLeaf.value })}
            </Typography>
            <ButtonRow>
              {listSplits(activeLeaf.value).map(pair => (
                <Button
                  key={pair[0]}
                  variant="secondary"
                  size="small"
                  label={pair.join(' × ')}
                  onPress={() => widget.applyMove(pair[0])}
                />
              ))}
            </ButtonRow>
          </View>
        )
      }
    >
      <WidgetCanvas
        height={Math.max(...trees.map(measureDepth)) * LEVEL_HEIGHT + 12}
        label={t('factorTree.drawing', {
          leaves: leaves.map(({ value }) => value).join(', '),
        })}
      >
        {trees.map((tree, index) => (
          <Subtree
            key={index}
            node={tree}
            y={NODE_SIZE / 2 + 2}
            activeLeaf={activeLeaf}
            getX={getNodeX}
          />
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  choices: { flex: 1, maxWidth: MAX_CONTROL_WIDTH, gap: spacing.sm },
});
