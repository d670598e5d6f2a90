body: |
  **Multiplying** counts equal groups: 3 rows of 5 cookies make $3 \times 5 = 15$. **Dividing** starts from the total and finds either the number of groups or the size of one.

  ### Why one picture does it all

  Things in equal rows form an **array**. Read across, and you see 3 groups of 5. Read down, and you see 5 groups of 3. No cookie moved, so $3 \times 5 = 5 \times 3$.

  If you know the total and one side, dividing gives the other side: $15 \div 3 = 5$.

  ### Go through the total

  When the same things are grouped in a new way, **the total stays the same**. Multiply to find it, then divide. Six bags of 4 apples are 24 apples, which fill $24 \div 8 = 3$ bags of 8.

  A day can be a group too: at 3 apples a day, those apples last 8 days. For groups inside groups, multiply again. Two crates of 6 bags hold $2 \times 6 \times 4 = 48$ apples.

  ### Make your own group

  A toy car needs 4 wheels and 2 seats. Treat those 6 parts as one group. If some cars have 30 parts in all, there are $30 \div 6 = 5$ cars. So $5 \times 2 = 10$ of the parts are seats.

  With 20 wheels but only 6 seats, divide each supply separately. The wheels are enough for 5 cars and the seats for 3. **What runs out first** decides, so you can build 3.
figure:
  type: grid
  altText: An array of cookies in 3 rows and 5 columns. Each row is marked 5 and each column is marked 3.
  rows: ['ccccc', 'ccccc', 'ccccc']
  legend: {c: cookie}
  gridLines: light
  right: [5, 5, 5]
  bottom: [3, 3, 3, 3, 3]
widget:
  type: areaModel
  rows: 6
  columns: 4
  challenge:
    prompt: Use half as many rows, but end up with the same 24 squares.
    success: With half as many rows, each row is twice as long. $6 \times 4 = 3 \times 8$.
    rows: 3
    area: 24
recognitionCues:
  - You see "each", "every" or "shared equally".
  - Things stand in equal rows or come in packs of one size.
  - The same things are unpacked and grouped in a new way.
commonMistakes:
  - Adding the number of groups to the size of a group. Four bags of 6 hold 24, not 10.
  - Skipping a level. Five packs of 2 pairs hold 20 socks, not 10.
  - Stopping at the number of groups when the question asks what is inside them.
beginnerBody: |
  Here are 3 plates. Each has 4 berries. They are **equal groups**.

  Count by fours: 4, 8, 12. We say 3 **times** 4 is 12.

  $$3 \times 4 = 12$$

  You can go back, too. Start with 12 berries. Put 4 on each plate until they run out. You fill 3 plates.
beginnerFigure:
  type: scene
  altText: Three plates with 4 strawberries each, counted as 4, 8, 12.
  rows:
    - - {group: [4 strawberry], in: plate, columns: 2, caption: 4}
      - {group: [4 strawberry], in: plate, columns: 2, caption: 8}
      - {group: [4 strawberry], in: plate, columns: 2, caption: 12}
beginnerWidget:
  type: areaModel
  rows: 1
  columns: 3
  maxColumns: 6
  adjustable: [rows]
  challenge:
    prompt: Each row has 3 squares. Add rows until you have 15 squares.
    success: 3, 6, 9, 12, 15. There are 5 groups of 3 in 15.
    area: 15
beginnerRecognitionCues:
  - Each box, plate or kid has the same number.
  - You make the same thing again and again.
beginnerCommonMistakes:
  - 3 plates of 4 is not 3 plus 4. Count every plate.
  - If one thing runs out, you cannot make another group.
examples:
  - gradeBand: 1-2
    stem: Pim has these eggs and lemons. Each cake needs 2 eggs and 1 lemon. She bakes as many cakes as she can. How many lemons are left?
    figure:
      type: scene
      altText: Four boxes of 3 eggs, and 8 lemons.
      rows:
        - [{group: [3 egg], in: box, columns: 3, count: 2}]
        - [{group: [3 egg], in: box, columns: 3, count: 2}]
        - [8 lemon]
    steps:
      - text: 'The eggs come in threes, but a cake needs two. So count all the eggs first: 3, 6, 9, 12.'
      - text: How many cakes can 12 eggs make?
        checkpoint:
          options:
            - {text: '4', feedback: That is the number of boxes. A cake needs less than a box.}
            - {text: '6', correct: true, feedback: There are 6 groups of 2 in 12.}
            - {text: '10', feedback: That takes 2 away just once. Every cake needs 2.}
      - text: The eggs run out after 6 cakes. Those cakes use 6 lemons.
        figure:
          type: scene
          altText: Six groups of 2 eggs and a lemon, and 2 lemons left over.
          rows:
            - &cakeRow [{group: [2 egg, lemon], in: box, columns: 3, count: 2}]
            - *cakeRow
            - *cakeRow
            - [2 lemon]
      - text: Pim has $8 - 6 = 2$ lemons left.
  - gradeBand: 1-2
    stem: Jo fills some plates just like this one. She uses 15 fruits in all. How many pears does she use?
    figure:
      type: scene
      altText: A plate with 3 apples and 2 pears.
      rows: [[{group: &plateFruit [3 red-apple, 2 pear], in: plate, columns: 3}]]
    steps:
      - text: Each plate is one group. It has $3 + 2 = 5$ fruits.
      - text: How many plates do 15 fruits fill?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'Count by fives: 5, 10, 15.'}
            - {text: '5', feedback: 'Each plate has 5 fruits, not 3. Count the pears too.'}
            - {text: '10', feedback: That takes 5 away just once. Every plate needs 5.}
      - text: Each plate has 2 pears. Jo uses $2 + 2 + 2 = 6$ pears.
        figure:
          type: scene
          altText: Three plates, each with 3 apples and 2 pears.
          rows:
            - [{group: *plateFruit, in: plate, columns: 3, count: 2}]
            - [{group: *plateFruit, in: plate, columns: 3}]
  - gradeBand: 3-5
    stem: A shop gets 4 cartons of candles. Each carton holds 3 boxes of 15. The candles are repacked in tins of 6, and 5 tins fill a shelf. How many shelves do they fill?
    figure:
      type: scene
      altText: Four cartons, each holding three boxes marked 15.
      rows:
        - [{group: [3 tile 15], in: box, columns: 3, count: 2}]
        - [{group: [3 tile 15], in: box, columns: 3, count: 2}]
    steps:
      - text: Repacking does not change the number of candles, so find that total first. There are $4 \times 3 = 12$ boxes, holding $12 \times 15 = 180$ candles.
      - text: A shelf is the new group. How many candles are on one shelf?
        checkpoint:
          options:
            - {text: '5', feedback: That counts tins. Each tin holds 6 candles.}
            - {text: '11', feedback: 'Five tins of 6 are equal groups, so multiply.'}
            - {text: '30', correct: true, feedback: Five tins hold $5 \times 6 = 30$ candles.}
      - text: The candles fill $180 \div 30 = 6$ shelves.
        figure:
          type: barModel
          altText: The same 180 candles as 4 cartons of 45 and as 6 shelves of 30.
          bars:
            - {name: Cartons, parts: [{count: 4, size: 45, text: 45}]}
            - {name: Shelves, parts: [{count: 6, size: 30, text: 30}], braces: [{text: 180}]}
  - gradeBand: 3-5
    stem: At a fair, every 4 rides that you pay for earn 1 free ride. A paid ride costs 3 tickets. Yara goes on 35 rides and uses every free ride that she earns. How many tickets does she spend?
    steps:
      - text: The same thing happens again and again, 4 paid rides and then a free one. Make that one group.
        figure:
          type: scene
          altText: One group has four rides that cost 3 tickets each and one ride that costs 0.
          rows: [[{group: [4 tile 3, yellow circle 0], in: box, columns: 5, caption: Tickets for each ride}]]
      - text: Which calculation counts the groups in 35 rides?
        checkpoint:
          options:
            - {text: $35 \div 5$, correct: true, feedback: 'A group has 5 rides, so there are 7 groups.'}
            - {text: $35 \div 4$, feedback: The free rides are part of the 35 too.}
            - {text: $35 \div 3$, feedback: 'The 3 counts tickets, and the 35 counts rides.'}
      - text: Each of the 7 groups costs $4 \times 3 = 12$ tickets.
      - text: Yara spends $7 \times 12 = 84$ tickets.
  - gradeBand: 3-5
    stem: A band of 63 players marches in equal rows. There are 2 rows in front of Zoe's row and 4 behind it. Everyone on the outside edge carries a flag. How many players carry **no** flag?
    steps:
      - text: The band is an array, so one side and the total give the other side. With Zoe's own row there are $2 + 1 + 4 = 7$ rows, each with $63 \div 7 = 9$ players.
        figure:
          type: grid
          altText: An array of 7 rows and 9 columns, with one square for each player.
          rows: ['.........', '.........', '.........', '.........', '.........', '.........', '.........']
          cell: 26
      - text: The players with no flag form a smaller array. What size is it?
        checkpoint:
          options:
            - {text: 6 rows of 8, feedback: 'Flags are at the front and the back, and on both sides.'}
            - {text: 5 rows of 7, correct: true, feedback: Two rows and two columns carry the flags.}
            - {text: 5 rows of 9, feedback: The players at both ends of those rows carry flags too.}
      - text: So $5 \times 7 = 35$ players carry no flag.
        figure:
          type: grid
          altText: Flags go all around the edge. The inner 5 rows of 7 are shaded.
          rows: ['fffffffff', 'f#######f', 'f#######f', 'f#######f', 'f#######f', 'f#######f', 'fffffffff']
          legend: {f: triangular-flag}
          cell: 26
          gridLines: light
