body: |
  A level scale shows a **fair swap**: one side can take the place of the other. Here a coconut balances 2 peaches, and each peach balances 3 strawberries. Swap both peaches, and the coconut balances 6 strawberries.

  ### Why the scale stays level

  A scale feels only weight. It cannot tell a peach from 3 strawberries. So it stays level when you:

  - swap something for an equal weight,
  - take the same thing off both pans,
  - add the same thing to both pans,
  - double or halve both pans.

  The same moves work on a tipped scale. Its heavy side stays heavier.

  ### Aim for one kind of thing

  Mixed piles are hard to compare. First take off whatever matches. Then swap until only one kind is left, usually the lightest, and count.

  Swaps work **backward** too. You can gather 3 strawberries into a peach, or trade a whole mixed group for the one thing that balances it.

  ### Copy a trade until it fits

  Say 2 cups balance 3 spoons. Then 4 cups balance 6 spoons, and 6 cups balance 9.

  Every copy changes the count in the same way. Trade 2 cups for 3 spoons, and you hold 1 more thing than before. If you end up with 5 more things, you made 5 trades.

  ### Moving across counts twice

  Move a 10-gram weight from one pan to the other. One side loses 10 and the other gains 10. Pans that were level are now 20 grams apart.
figure:
  type: panels
  altText: One coconut balances two peaches. One peach balances three strawberries. One coconut balances six strawberries, in two groups of three.
  columns: 1
  panels:
    - {type: balance, left: [{object: coconut}], right: [{object: peach, count: 2}]}
    - {type: balance, left: [{object: peach}], right: [{object: strawberry, count: 3}]}
    - {type: scene, size: 24, rows: [[coconut, =, {group: [3 strawberry], in: loop, columns: 3, count: 2}]]}
widget:
  type: balance
  scales:
    - {left: {balls: 1}, right: {boxes: 2}}
    - {left: {boxes: 1, balls: 2}, right: {weight: 15}}
  challenge:
    prompt: Make both scales level. It helps to picture each ball as boxes.
    success: Swap each ball for 2 boxes, and 5 boxes weigh 15. So a box is 3 and a ball is 6.
    balanced: true
recognitionCues:
  - The picture shows scales, a seesaw or a hanging mobile.
  - One thing can be traded for several of another.
  - The question asks how many of one thing weigh as much as another.
commonMistakes:
  - Adding along a chain. Two peaches worth 3 strawberries each make $2 \times 3$, not $2 + 3$.
  - Taking something off one pan but not the other.
  - Giving the total that a pan needs when the question asks how many **more**.
beginnerBody: |
  A **level** scale has the same weight on both sides.

  One peach is as heavy as 2 berries. So you can **swap** each peach for 2 berries. Two peaches are as heavy as 4 berries.

  You can also take the **same thing off both sides**. The scale stays level.
beginnerFigure:
  type: panels
  altText: One peach balances two berries. Two peaches balance four berries.
  columns: 1
  panels:
    - {type: balance, left: [{object: peach}], right: [{object: strawberry, count: 2}]}
    - {type: balance, left: [{object: peach, count: 2}], right: [{object: strawberry, count: 4}]}
beginnerWidget:
  type: balanceRemoval
  left: {boxes: 1, weight: 2}
  right: {weight: 7}
  challenge:
    prompt: Take weight off until the box is all alone. End with a level scale.
    success: You took 2 off both sides. The box weighs 5.
    boxesAlone: 1
beginnerRecognitionCues:
  - You see a scale with things on both sides.
  - Someone trades one thing for other things.
beginnerCommonMistakes:
  - Do not take a thing off just one side.
  - More things are not always heavier. Swap first, then count.
examples:
  - gradeBand: 1-2
    stem: The books are all alike. So are the apples. How many apples are as heavy as the backpack?
    figure:
      type: panels
      altText: One book balances two apples. A backpack and an apple balance three books.
      columns: 1
      panels:
        - {type: balance, left: [{object: blue-book}], right: [{object: green-apple, count: 2}]}
        - {type: balance, left: [{object: backpack}, {object: green-apple}], right: [{object: blue-book, count: 3}]}
    steps:
      - text: We want to count apples. So swap each book for 2 apples.
      - text: How many apples do you get for 3 books?
        checkpoint:
          options:
            - {text: '3', feedback: 'Each book gives 2 apples, not 1.'}
            - {text: '5', feedback: Do not add 3 and 2. Count 2 apples for every book.}
            - {text: '6', correct: true, feedback: Three books give $2 + 2 + 2 = 6$ apples.}
      - text: The backpack is not alone yet. Take 1 apple off **both** sides.
        figure:
          type: balance
          altText: A backpack and an apple balance six apples.
          left: [{object: backpack}, {object: green-apple}]
          right: [{object: green-apple, count: 6}]
      - text: The backpack is as heavy as **5 apples**.
        figure:
          type: balance
          altText: The backpack alone balances five apples.
          left: [{object: backpack}]
          right: [{object: green-apple, count: 5}]
  - gradeBand: 1-2
    stem: Lena can make these trades at the fair. She has 5 stars. How many **more** stars does she need to get the robot?
    figure:
      type: scene
      altText: Four stars trade for one balloon. Two balloons trade for one robot.
      rows:
        - [4 yellow star, =, balloon]
        - [2 balloon, =, robot]
    steps:
      - text: Lena has only stars. So find what the robot costs in stars.
      - text: The robot costs 2 balloons. How many stars is that?
        checkpoint:
          options:
            - {text: '6', feedback: Do not add 4 and 2. Each balloon costs 4 stars.}
            - {text: '8', correct: true, feedback: Two balloons cost $4 + 4 = 8$ stars.}
      - text: She has 5 of the 8 stars, and $8 - 5 = 3$. She needs **3 more stars**.
        figure:
          type: scene
          altText: Two groups of four stars trade for the robot. Five stars are filled in and three are empty.
          rows:
            - [{group: [4 yellow star], in: loop, columns: 2}, {group: [yellow star, 3 white star], in: loop, columns: 2}, =, robot]
  - gradeBand: 3-5
    stem: The locks all weigh the same, and so do the keys. The top scale is level. How many grams does one lock weigh?
    figure:
      type: panels
      altText: Two locks and a key balance one lock and four keys. Two locks and two keys weigh 160 grams.
      columns: 1
      panels:
        - {type: balance, left: [{object: locked, count: 2}, {object: old-key}], right: [{object: locked}, {object: old-key, count: 4}]}
        - &lockReading {type: balance, load: [{object: locked, count: 2}, {object: old-key, count: 2}], reading: 160 g}
    steps:
      - text: The top scale hides a simple swap. Take one lock and one key off each pan. A lock balances 3 keys.
        figure:
          type: panels
          altText: One lock balances three keys. Two locks and two keys weigh 160 grams.
          columns: 1
          panels:
            - {type: balance, left: [{object: locked}], right: [{object: old-key, count: 3}]}
            - *lockReading
      - text: Swap the locks on the bottom scale for keys. How many keys weigh 160 grams?
        checkpoint:
          options:
            - {text: '5', feedback: 'There are two locks, and each becomes 3 keys.'}
            - {text: '6', feedback: Two keys were on the scale already.}
            - {text: '8', correct: true, feedback: 'The locks become 6 keys, and 2 were there already.'}
      - text: Now there is only one kind of thing, so share the weight. A key weighs $160 \div 8 = 20$ grams.
        figure:
          type: balance
          altText: Eight keys weigh 160 grams.
          load: [{object: old-key, count: 8}]
          reading: 160 g
      - text: A lock weighs as much as 3 keys, which is $3 \times 20 = 60$ grams.
  - gradeBand: 3-5
    stem: A booth gives 5 candies for 2 tickets. Omar starts with 28 tickets and no candy. He trades until he has just as many candies as tickets. How many candies does he have then?
    figure:
      type: scene
      altText: Two tickets trade for five candies.
      rows: [[2 ticket, →, 5 candy]]
    steps:
      - text: His tickets start 28 ahead of his candies. Every trade is the same, so find what one trade does to that lead.
      - text: How much does one trade shrink the lead?
        checkpoint:
          options:
            - {text: By 7, correct: true, feedback: 'He has 26 tickets and 5 candies, so the lead is 21.'}
            - {text: By 5, feedback: 'He gains 5 candies, but he also loses 2 tickets.'}
            - {text: By 3, feedback: That is how many more things he holds. Losing tickets and gaining candies both shrink the lead.}
      - text: The lead is gone after $28 \div 7 = 4$ trades.
        figure:
          type: table
          altText: Over four trades, the tickets fall from 28 to 20, the candies rise from 0 to 20, and the lead falls by 7 each time.
          header: both
          rows:
            - [Trades, 0, 1, 2, 3, 4]
            - [Tickets, 28, 26, 24, 22, 20]
            - [Candies, 0, 5, 10, 15, 20]
            - [Lead, 28, 21, 14, 7, {text: 0, fill: yellow}]
      - text: Omar then has $4 \times 5 = 20$ candies.
  - gradeBand: 6-8
    stem: Blocks of the same shape weigh the same, and both scales are level. Nia puts 4 squares on one pan of an empty scale and 21 circles on the other. How many circles must she move across to make it level?
    figure:
      type: panels
      altText: Two squares balance three triangles. Two triangles balance five circles.
      columns: 1
      panels:
        - {type: balance, left: [{shape: square, fill: blue, count: 2}], right: [{shape: triangle, fill: green, count: 3}]}
        - {type: balance, left: [{shape: triangle, fill: green, count: 2}], right: [{shape: circle, fill: yellow, count: 5}]}
    steps:
      - text: To compare the pans, turn the squares into circles by way of triangles. Two copies of the top scale show that 4 squares balance 6 triangles.
      - text: How many circles balance 6 triangles?
        checkpoint:
          options:
            - {text: '9', feedback: 'One swap adds 3 blocks, but 6 triangles make three swaps.'}
            - {text: '15', correct: true, feedback: Each of the 3 pairs of triangles becomes 5 circles.}
            - {text: '30', feedback: 'Five circles balance two triangles, not one.'}
      - text: So the pans are $21 - 15 = 6$ circles apart. A circle that moves across leaves one pan and joins the other, which closes the gap by 2.
        figure:
          type: barModel
          altText: The squares are worth 15 circles. The other pan has 15 circles and 6 more, of which 3 are marked to move.
          bars:
            - {name: Squares, fill: blue, parts: [{size: 15, text: 15}, {count: 3, dashed: true}]}
            - {name: Circles, fill: yellow, parts: [{size: 15, text: 15}, {count: 3}, {count: 3, fill: orange}], braces: [{text: move, from: 4}]}
      - text: Nia must move $6 \div 2 = 3$ circles.
