import {
  calculateSum,
  getOnlyElement,
  listRange,
} from '../support/collections';
import {
  listCombinations,
  listCompositions,
  listTuples,
} from '../support/combinatorics';
import { getGridRows, getPanels, listGridCells } from '../support/figureData';
import { listDigits } from '../support/numbers';
import {
  getArithmeticTerm,
  listDifferences,
  sumConsecutiveIntegers,
} from '../support/sequences';
import { shiftWeekday, WEEKDAYS } from '../support/time';
import { getCommonValue } from '../support/values';
import type { Solvers } from '../support/solver';

export const solvers: Solvers = {
  'moems-e-0034': ({ figure }) => {
    const stretchLength = 180;
    const [firstGroup, secondGroup] = getPanels(figure).flatMap(getGridRows);
    const hasHole = (group, index) => group[index % group.length] === 'o';
    const offsetPairs = listTuples(listRange(0, secondGroup.length - 1), 2);
    return Math.max(
      ...offsetPairs.map(
        ([firstOffset, secondOffset]) =>
          listRange(0, stretchLength - 1).filter(
            index =>
              hasHole(firstGroup, index + firstOffset) &&
              hasHole(secondGroup, index + secondOffset),
          ).length,
      ),
    );
  },

  'moems-e-0035': () => {
    const inputs = [2, 5, 9];
    const outputs = [10, 19, 31];
    const multiplierB = 7;
    const createMachine = (multiplier, addend) => input =>
      input * multiplier + addend;
    const runMachineA = getOnlyElement(
      listTuples(listRange(0, 20), 2)
        .map(([multiplier, addend]) => createMachine(multiplier, addend))
        .filter(runMachine =>
          inputs.every((input, index) => runMachine(input) === outputs[index]),
        ),
    );
    const runMachineB = getOnlyElement(
      listRange(-100, 100)
        .map(addend => createMachine(multiplierB, addend))
        .filter(runMachine =>
          inputs.every(
            input =>
              runMachine(runMachineA(input)) === runMachineA(runMachine(input)),
          ),
        ),
    );
    return runMachineB(10);
  },

  'moems-e-0036': ({ figure }) => {
    const topRowDifference = 21;
    const bridges = getPanels(figure);
    const topRowCounts = bridges.map(bridge => getGridRows(bridge)[0].length);
    const tileCounts = bridges.map(bridge => listGridCells(bridge).length);
    const calculateGrowth = (counts, [fewerArches, moreArches]) =>
      getArithmeticTerm(counts, moreArches) -
      getArithmeticTerm(counts, fewerArches);
    return getCommonValue(
      listCombinations(listRange(1, 30), 2)
        .filter(
          archCounts =>
            calculateGrowth(topRowCounts, archCounts) === topRowDifference,
        )
        .map(archCounts => calculateGrowth(tileCounts, archCounts)),
    );
  },

  'moems-e-0037': () => {
    const hullTileCount = 50;
    const boats = listRange(1, hullTileCount).map(size => ({
      hullRows: [2 * size + 2, 2 * size],
      sailRows: [...listRange(1, size), ...listRange(1, size + 1)],
    }));
    const boat = getOnlyElement(
      boats.filter(({ hullRows }) => calculateSum(hullRows) === hullTileCount),
    );
    return calculateSum(boat.sailRows);
  },

  'moems-e-0038': () => {
    const pageNumber = 65;
    const dates = [31, 30, 31].flatMap(dayCount => listRange(1, dayCount));
    const pages = [];
    dates.forEach((date, dayIndex) => {
      if (shiftWeekday('Thursday', dayIndex) === 'Sunday') {
        pages.at(-1).push(date);
      } else {
        pages.push([date]);
      }
    });
    return getOnlyElement(pages[pageNumber - 1]);
  },

  'moems-e-0039': () => {
    const monthLengths = [31, 30, 31];
    const dateSum = 50;
    const squareCount = 42;
    const listPinnedDates = (mayStartIndex, squareIndex) =>
      monthLengths.map((_, monthIndex) => {
        const elapsedDays = calculateSum(monthLengths.slice(0, monthIndex));
        return (
          squareIndex - ((mayStartIndex + elapsedDays) % WEEKDAYS.length) + 1
        );
      });
    return getCommonValue(
      [...WEEKDAYS.keys()]
        .flatMap(startIndex =>
          listRange(0, squareCount - 1).map(squareIndex =>
            listPinnedDates(startIndex, squareIndex),
          ),
        )
        .filter(dates => calculateSum(dates) === dateSum)
        .map(([, , julyDate]) => julyDate),
    );
  },

  'moems-e-0040': () => {
    const firstRowStitches = 90;
    const lastRowStitches = 6;
    const decrease = 4;
    return (
      listRange(firstRowStitches, 0, -decrease).indexOf(lastRowStitches) + 1
    );
  },

  'moems-e-0041': () => {
    const searchLimit = 200_000;
    return Math.max(
      ...listRange(13, searchLimit, 9).filter(
        (term, index) => Number(String(term).slice(1)) === index + 1,
      ),
    );
  },

  'moems-e-0042': () =>
    calculateSum(listRange(1, 59).filter(value => value % 6 !== 0)),

  'moems-e-0043': () => {
    const firstSum = 342;
    const secondSum = 486;
    return getOnlyElement(
      listRange(1, 30).flatMap(pageCount =>
        listRange(1, firstSum)
          .filter(
            firstPage =>
              sumConsecutiveIntegers(firstPage, pageCount) === firstSum &&
              sumConsecutiveIntegers(firstPage + pageCount, pageCount) ===
                secondSum,
          )
          .map(firstPage => firstPage + 2 * pageCount - 1),
      ),
    );
  },

  'moems-e-0044': () => {
    const upperNumber = 29;
    const lowerNumber = 42;
    const rowOffset = 2;
    const columnOffset = 2;
    const rowLength = lowerNumber - upperNumber;
    return lowerNumber + rowOffset * rowLength + columnOffset;
  },

  'moems-e-0045': () => {
    const squares = [19, 66, 131];
    function findColumn(square, columnCount) {
      const row = Math.floor((square - 1) / columnCount);
      const offset = (square - 1) % columnCount;
      return row % 2 === 0 ? offset : columnCount - 1 - offset;
    }
    return Math.max(
      ...listRange(1, Math.max(...squares)).filter(
        columnCount =>
          new Set(squares.map(square => findColumn(square, columnCount)))
            .size === 1,
      ),
    );
  },

  'moems-e-0046': () => {
    const digitSum = 11;
    const oddDigits = listRange(1, 9, 2);
    return listRange(1, digitSum)
      .flatMap(digitCount => listCompositions(digitSum, digitCount))
      .filter(parts => parts.every(part => oddDigits.includes(part))).length;
  },

  'moems-e-0047': () =>
    getOnlyElement(
      listRange(1, 120).filter(age => {
        const digits = listDigits(BigInt(age) ** 7n);
        return digits.length === 11 && digits[0] === 9 && digits.at(-1) === 3;
      }),
    ),

  'moems-e-0048': () => {
    const fractions = listRange(2, 23).map(
      numerator => numerator / (numerator + 1),
    );
    return calculateSum(listDifferences(fractions).map(Math.abs));
  },
};
