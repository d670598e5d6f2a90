import type { MathNode, SymbolNode, SymbolRole } from './mathNodes';
import { createSpace } from './symbols';

function getRole(node: MathNode): SymbolRole {
  return node.type === 'symbol' ? node.role : 'operand';
}

function isInfix(role: SymbolRole): boolean {
  return role === 'binary' || role === 'relation';
}

function startsOperand(node: MathNode | undefined): boolean {
  if (node?.type !== 'symbol') {
    return node !== undefined;
  }
  const isClosing = /^[)\]}.?]$/.test(node.text);
  return !isInfix(node.role) && node.role !== 'separator' && !isClosing;
}

function resolveRole(
  symbol: SymbolNode,
  previous: MathNode | undefined,
  next: MathNode | undefined,
): SymbolNode {
  const followsOperand = previous && getRole(previous) === 'operand';
  if (symbol.role === 'binary' && !followsOperand) {
    const isNegation = symbol.text === '−' && next !== undefined;
    const spokenText = isNegation ? 'negative' : symbol.spokenText;
    return { ...symbol, role: 'prefix', spokenText };
  }
  if (symbol.role === 'verticalBar') {
    return { ...symbol, role: followsOperand ? 'operand' : 'prefix' };
  }
  if (symbol.role === 'ambiguous') {
    const followsWord =
      previous?.type === 'symbol' && /^[a-z]{2,}/i.test(previous.text);
    const isOperator = followsOperand && !followsWord && startsOperand(next);
    return { ...symbol, role: isOperator ? 'binary' : 'operand' };
  }
  return symbol;
}

function listSpacesBetween(left: SymbolRole, right: SymbolRole): MathNode[] {
  if (right === 'separator') {
    return [];
  }
  if (isInfix(left) || left === 'separator') {
    return [createSpace(true)];
  }
  if (isInfix(right) || (left === 'function' && right === 'operand')) {
    return [createSpace(false)];
  }
  return [];
}

/** Resolves the roles that depend on context, and spaces operators unless the author already did. */
export function addOperatorSpacing(nodes: MathNode[]): MathNode[] {
  const spacedNodes: MathNode[] = [];
  let previous: MathNode | undefined;
  nodes.forEach((node, index) => {
    if (node.type === 'space') {
      spacedNodes.push(node);
      return;
    }
    const current =
      node.type === 'symbol'
        ? resolveRole(node, previous, nodes[index + 1])
        : node;
    if (previous && nodes[index - 1].type !== 'space') {
      spacedNodes.push(
        ...listSpacesBetween(getRole(previous), getRole(current)),
      );
    }
    spacedNodes.push(current);
    previous = current;
  });
  return spacedNodes;
}
