body: |
  Put a list in order, from least to greatest. The **median** is the number in the middle, and the **mode** is the number that appears most often. The **range** is the greatest minus the least.

  ### Count to the middle

  With 9 numbers, the median is the 5th, because 4 lie on each side. With an even count, it is halfway between the two middle numbers. The median of 1, 4, 6, 20 is 5.

  If a graph shows how often each value appears, add up the bars from the left until you reach the middle position.

  ### Why the median is hard to move

  The median depends on **position**. Change the 9 in the picture to 900, and 5 is still third in line. To lift the median to 8, the middle number and everything after it must be at least 8.

  Putting a new number on one end moves the middle just half a place toward that end. Removing an end number moves it half a place the other way.

  ### Build a list from clues

  Draw one blank for each number, in order. Each clue fills in its own part:

  - The median fills the middle blank, or lies halfway between the middle two.
  - The mode fills at least two blanks. If it is the **only** mode, nothing else may appear as often.
  - The range links the two ends.
  - The mean gives the total.

  To make one number as large as possible with a fixed total, make the others as small as the clues allow. If you cannot tell where a number belongs, try each place as a separate case.
figure:
  type: barModel
  altText: The ordered list 2, 2, 5, 6, 9. The two 2s are the mode, the 5 is the median, and the range is 9 minus 2, or 7.
  bars:
    - fill: light
      parts: [{text: 2, count: 2, fill: shade}, {text: 5, fill: yellow}, 6, 9]
      braces:
        - {text: mode, from: 0, to: 2, above: true}
        - {text: median, from: 2, to: 3, above: true}
        - {text: 'range: 9 − 2 = 7'}
widget:
  type: statistics
  values: [3, 4, 5, 6, 7]
  fixedCount: 1
  show: [median, mode, range]
  challenge:
    prompt: Build a list with median 6, mode 8 and range 5. The 3 stays.
    success: The clues fix four places, as 3, ?, 6, 8, 8. The other number can be 4 or 5, since a second 3 or 6 would tie for the mode.
    median: 6
    mode: 8
    range: 5
recognitionCues:
  - The problem names a median, a mode or a range, or asks for the middle one in a row.
  - You get facts about a list, but not the list itself.
  - Numbers are added, removed or hidden, and the median shifts.
commonMistakes:
  - Picking the middle number before putting the list in order.
  - Picking the middle bar of a graph instead of the middle item.
  - Letting a second number tie with the only mode.
  - Assuming that the median is in the list. With an even count, it may fall between two numbers.
examples:
  - gradeBand: 3-5
    stem: Five friends catch 27 fish in all. The median of their catches is 5, and the only mode is 3. What is the most fish that one friend could have caught?
    steps:
      - text: Draw five blanks in order, with 5 in the middle. The mode needs two 3s, and they fit only to the left of the 5.
        figure:
          type: barModel
          altText: Five places hold 3, 3, 5 and two blanks. They total 27.
          bars:
            - {parts: [3, 3, {text: 5, fill: yellow}, {count: 2, dashed: true}], braces: [{text: 27 fish}]}
      - text: The last two blanks share $27 - 3 - 3 - 5 = 16$ fish. To make the last one large, make the fourth one small.
      - text: What is the least that the fourth number can be?
        checkpoint:
          options:
            - {text: '3', feedback: 'The list is in order, so the fourth number cannot be below the median.'}
            - {text: '5', feedback: 'Two 5s would tie with the two 3s, and 3 is the only mode.'}
            - {text: '6', correct: true, feedback: It keeps the order and makes no second pair.}
      - text: The most that one friend could have caught is $16 - 6 = 10$ fish.
        figure:
          type: barModel
          altText: The finished list is 3, 3, 5, 6, 10.
          bars:
            - {parts: [3, 3, {text: 5, fill: yellow}, 6, 10], braces: [{text: 27 fish}]}
  - gradeBand: 6-8
    stem: The graph shows how many goals a team scored in each of its 16 games. From now on it scores 3 goals in every game. After how many more games will its median first be 2 goals?
    figure:
      type: barChart
      altText: The team scored 0 goals in 4 games, 1 goal in 7 games, 2 goals in 3 games and 3 goals in 2 games.
      categories: [0, 1, 2, 3]
      values: [4, 7, 3, 2]
      showValues: true
      x: {label: Goals}
      y: {label: Games, step: 2}
    steps:
      - text: The median depends on position, so line up the games by goals. The 0s and 1s fill the first $4 + 7 = 11$ places, and the first 2 is 12th. New 3s join the far end and change none of that.
        figure:
          type: barModel
          altText: In order, 11 games with 0 or 1 goal come first. The 12th game is the first with 2 goals. The other 2s and the 3s follow.
          bars:
            - parts: [{size: 4, text: 0s}, {size: 7, text: 1s}, {text: 2, fill: yellow}, {size: 2, text: 2s, fill: light}, {size: 2, text: 3s, fill: light}]
              braces: [{text: 11 games, to: 2}, {text: 12th, from: 2, to: 3, above: true}]
      - text: How many games in all make the 12th game the middle one?
        checkpoint:
          options:
            - {text: '22', feedback: 'Then the median is halfway between the 11th and 12th games, at 1.5 goals.'}
            - {text: '23', correct: true, feedback: There are 11 games before it and 11 after it.}
            - {text: '24', feedback: That puts 11 games before it and 12 after it. One game fewer is enough.}
      - text: With fewer games, the middle still includes a 1. The team needs $23 - 16 = 7$ more games.
  - gradeBand: 6-8
    stem: Four cards show 4, 9, 12 and 20. Leila writes a number $x$ on a fifth card, so that the range of the five numbers is exactly twice their median. What is the sum of all possible values of $x$?
    figure:
      type: scene
      altText: Four cards show 4, 9, 12 and 20. A fifth card shows x.
      rows: [[card 4, card 9, card 12, card 20, _, yellow card x]]
    steps:
      - text: The median depends on where $x$ lands in the order. It is 9 when $x \le 9$, it is 12 when $x \ge 12$, and in between it is $x$ itself.
      - text: Suppose that $x$ is between 9 and 12. The range is then $20 - 4 = 16$. What does this case give?
        checkpoint:
          options:
            - {text: No solution, correct: true, feedback: 'It needs $x = 8$, which is not between 9 and 12.'}
            - {text: $x = 8$, feedback: 'Put it in the list: 4, 8, 9, 12, 20. The median is 9, not 8.'}
      - text: A median of 9 needs a range of 18, so $x$ is a new low end, $20 - 18 = 2$. A median of 12 needs a range of 24, so $x$ is a new high end, $4 + 24 = 28$.
        figure:
          type: scene
          altText: The two lists that work are 2, 4, 9, 12, 20 and 4, 9, 12, 20, 28.
          rows:
            - [yellow card 2, card 4, shade card 9, card 12, card 20]
            - [card 4, card 9, shade card 12, card 20, yellow card 28]
      - text: Both values fit their cases, so the sum is $2 + 28 = 30$.
