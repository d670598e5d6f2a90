body: |
  A jumble is hard to count, because your eyes skip some things and visit others twice. **Sort** it into groups, count each group, and add. This pile has $4 + 3 + 2 = 9$ pieces of fruit.

  ### Why sorting works

  Moving things never changes how many there are. Each thing lands in exactly one group, so it is counted **exactly once**.

  You cannot move things in a picture. So look for one kind at a time, row by row, and write down each count.

  ### Let the question pick the groups

  The same animals can be sorted by kind, by place or by the way they face. When two of these matter at once, make a **table**.

  Then compare your counts. With 7 jars and 4 lids, the lids run out first. Groups of 7 and 3 hold 10 in all. Move 2 across, and each has half.

  ### Seen twice, counted once

  One thing can sit where two lines cross, or show up in two photos. Count it only the first time. To match up photos, find something that is one of a kind, and count on each side of it.

  ### Count something easier

  - Count **the others**. If 2 of 15 eggs are cracked, $15 - 2 = 13$ are not.
  - Count **parts**. Twelve wheels mean 6 bicycles.
  - Count from **one side**. If every race is one cat against one dog, the cats' races are all the races.
figure:
  type: panels
  altText: A jumble of fruit is sorted into a row of 4 apples, a row of 3 bananas and a row of 2 pears.
  between: arrow
  panels:
    - type: scene
      items:
        - {object: red-apple, at: [0, 2.3]}
        - {object: banana, at: [1.1, 2.5]}
        - {object: pear, at: [2.1, 2.1]}
        - {object: banana, at: [0.2, 1.2]}
        - {object: red-apple, at: [1.25, 1.35]}
        - {object: red-apple, at: [2.3, 1]}
        - {object: pear, at: [-0.1, 0.1]}
        - {object: red-apple, at: [0.9, 0.2]}
        - {object: banana, at: [2, -0.1]}
    - type: scene
      align: left
      rows:
        - [4, 4 red-apple]
        - [3, 3 banana]
        - [2, 2 pear]
widget:
  type: tileGrid
  rows: ['_.o._', 'o..o.', '..o..', '.o...']
  challenge:
    prompt: Make just as many purple squares as empty ones.
    success: Row by row, the board has $3 + 5 + 5 + 5 = 18$ squares. Any 9 purple ones leave 9 empty.
    count: 9
recognitionCues:
  - A picture shows many things all mixed up.
  - You must count only one kind of thing, or only those that face one way.
  - The question asks how many more, or how many are left over.
commonMistakes:
  - Jumping around the picture and losing track.
  - Counting a thing twice because it is in two lines or two pictures.
  - Missing a small word such as **not**, **both** or **only**.
beginnerBody: |
  Mixed-up things are hard to count. **Sort** them first.

  Count just the cats. Then count just the frogs. Touch each one **once** as you go.

  There are 4 cats and 2 frogs.

  $$4 + 2 = 6$$

  Moving them does not change how many there are.
beginnerFigure:
  type: panels
  altText: Six mixed-up animals are sorted into a row of 4 cats and a row of 2 frogs.
  between: arrow
  panels:
    - type: scene
      items:
        - {object: cat-face, at: [0, 2.1]}
        - {object: frog, at: [1.1, 2.3]}
        - {object: cat-face, at: [0.3, 1.05]}
        - {object: cat-face, at: [1.4, 1.2]}
        - {object: frog, at: [0, 0]}
        - {object: cat-face, at: [1.15, 0.1]}
    - type: scene
      align: left
      rows:
        - [{object: cat-face, caption: 1}, {object: cat-face, caption: 2}, {object: cat-face, caption: 3}, {object: cat-face, caption: 4}]
        - [{object: frog, caption: 1}, {object: frog, caption: 2}]
beginnerWidget:
  type: tileGrid
  rows: ['o....', '..o..']
  challenge:
    prompt: Tap squares. Make the same number of purple ones and empty ones.
    success: You made two groups. There are 5 purple squares and 5 empty ones.
    count: 5
beginnerRecognitionCues:
  - Many things are mixed up in a picture.
  - You need to count only some of them.
beginnerCommonMistakes:
  - Do not jump around. Go row by row.
  - Do not count the same thing twice.
  - Look out for the word **not**.
examples:
  - gradeBand: 1-2
    stem: Mo spills his beads. How many beads are blue but **not** round?
    figure:
      type: scene
      altText: Twelve mixed beads in three rows. They are circles, stars and squares, and each is blue or white.
      size: 42
      align: columns
      rows:
        - [blue star, white circle, blue circle, blue square]
        - [white square, blue circle, blue star, white star]
        - [blue circle, blue square, white circle, white square]
    steps:
      - text: There are two rules. Use one at a time. First, keep only the blue beads.
        figure:
          type: scene
          altText: The white beads are gone. The blue circles, stars and squares are left.
          size: 42
          align: columns
          rows:
            - [blue star, _, blue circle, blue square]
            - [_, blue circle, blue star, _]
            - [blue circle, blue square, _, _]
      - text: Which of these beads do we count?
        checkpoint:
          options:
            - {text: The circles, feedback: Circles are round. We want beads that are **not** round.}
            - {text: Just the stars, feedback: 'Stars count, but so does one more shape.'}
            - {text: The stars and squares, correct: true, feedback: They are not round.}
      - text: There are 2 stars and 2 squares. That makes $2 + 2 = 4$ beads.
        figure:
          type: scene
          altText: The blue beads are sorted into 3 round ones and 4 that are not round.
          size: 38
          rows:
            - - {group: [3 blue circle], in: box, columns: 2, fill: white, caption: Round}
              - {group: [2 blue star, 2 blue square], in: box, columns: 2, fill: cream, caption: Not round}
  - gradeBand: 1-2
    stem: Ren wants 2 strawberries on every cupcake. How many **more** strawberries does he need?
    figure:
      type: scene
      altText: Cupcakes and strawberries, mixed up in three rows.
      size: 42
      rows:
        - [strawberry, cupcake, strawberry, strawberry]
        - [cupcake, strawberry, cupcake, strawberry]
        - [strawberry, cupcake, strawberry, cupcake]
    steps:
      - text: Count one kind at a time. Go row by row. There are $1 + 2 + 2 = 5$ cupcakes.
      - text: How many strawberries go on 5 cupcakes?
        checkpoint:
          options:
            - {text: '5', feedback: That is just 1 on each cupcake. Ren wants 2.}
            - {text: '10', correct: true, feedback: 'Count by twos: 2, 4, 6, 8, 10.'}
      - text: Now count the strawberries he has. There are $3 + 2 + 2 = 7$.
      - text: Ren needs $10 - 7 = 3$ more strawberries.
        figure:
          type: scene
          altText: Five cupcakes in a row, each with two spots above it. Seven spots have a strawberry and three are empty.
          size: 38
          align: columns
          rows:
            - [strawberry, strawberry, strawberry, '?', '?']
            - [strawberry, strawberry, strawberry, strawberry, '?']
            - [cupcake, cupcake, cupcake, cupcake, cupcake]
  - gradeBand: 1-2
    stem: Seven kids hide. Some are behind the sheet. You can see all of their shoes. The rest are in the tent. How many kids are in the tent?
    figure:
      type: geometry
      altText: A row of shoes and two balls shows under a hanging sheet. A tent stands behind it.
      shapes:
        - {object: tent, at: [6.6, 4.3], size: 2.4}
        - {rect: [-0.1, 0.55, 8.9, 2.3], fill: shade, round: 0.1}
        - {line: [[-0.4, 2.85], [9.1, 2.85]], width: thick}
        - {object: running-shoe, at: [0.5, 0], size: 1}
        - {object: running-shoe, at: [1.6, 0], size: 1}
        - {object: soccer-ball, at: [2.7, 0], size: 1}
        - {object: running-shoe, at: [3.8, 0], size: 1}
        - {object: running-shoe, at: [4.9, 0], size: 1}
        - {object: running-shoe, at: [6, 0], size: 1}
        - {object: running-shoe, at: [7.1, 0], size: 1}
        - {object: basketball, at: [8.2, 0], size: 1}
    steps:
      - text: We cannot see the kids. So count what we **can** see. Skip the balls. There are 6 shoes.
      - text: How many kids are behind the sheet?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: Each kid has 2 shoes. Here $2 + 2 + 2 = 6$.}
            - {text: '6', feedback: That is the number of shoes. Each kid has 2.}
      - text: The rest of the 7 kids are in the tent. That is $7 - 3 = 4$ kids.
        figure:
          type: scene
          altText: Seven kids in two groups. Three are behind the sheet and four are in the tent.
          size: 40
          rows:
            - - {group: [girl-medium, boy-light, child-dark], in: loop, columns: 2, caption: Sheet}
              - {group: [boy-dark, girl-light, boy-medium, girl-dark], in: loop, columns: 2, caption: Tent}
  - gradeBand: 3-5
    stem: All the ducks that face left swim away. Then every fish turns around. In the end, how many animals face right?
    figure:
      type: scene
      altText: Fourteen ducks and fish in three rows. Some face left and some face right.
      size: 42
      rows:
        - [duck, fish, &rightDuck {object: duck, mirror: true}, fish, &rightFish {object: fish, mirror: true}]
        - [*rightDuck, fish, duck, *rightDuck]
        - [fish, *rightFish, duck, fish, *rightDuck]
    steps:
      - text: Both the kind of animal and the way it faces matter. So sort the animals into a table with four groups.
        figure:
          type: table
          altText: Three ducks face left and 4 face right. Five fish face left and 2 face right.
          title: At the start
          header: both
          rows:
            - ['', Left, Right]
            - [Ducks, 3, 4]
            - [Fish, 5, 2]
      - text: The table holds $3 + 4 + 5 + 2 = 14$ animals, just like the picture. Three ducks leave, and the 4 that face right stay.
      - text: How many fish face right after they all turn around?
        checkpoint:
          options:
            - {text: '2', feedback: Those 2 faced right at the start. Now they face left.}
            - {text: '5', correct: true, feedback: The 5 that faced left now face right.}
            - {text: '7', feedback: 'Every fish turns, so the 2 that faced right no longer do.'}
      - text: Now $4 + 5 = 9$ animals face right.
        figure:
          type: table
          altText: At the end, no ducks face left and 4 face right. Two fish face left and 5 face right.
          title: At the end
          header: both
          rows:
            - ['', Left, Right]
            - [Ducks, 0, {text: 4, fill: yellow}]
            - [Fish, 2, {text: 5, fill: yellow}]
  - gradeBand: 3-5
    stem: Each card in this frame has a star or a heart. Only the corner cards are face up. Each number tells how many of the five cards on that side have a star. How many stars are there in all?
    figure:
      type: grid
      altText: A square frame of 16 cards. Three corners show stars and one shows a heart. The top has 4 stars, the right 3, the bottom 2 and the left 3.
      rows: ['s###s', '#___#', '#___#', '#___#', 's###h']
      legend: {s: yellow star, h: red heart}
      cell: 36
      top: ['', '', 4, '', '']
      right: ['', '', 3, '', '']
      bottom: ['', '', 2, '', '']
      left: ['', '', 3, '', '']
    steps:
      - text: Every star is on a side, so adding the sides misses none. That gives $4 + 3 + 2 + 3 = 12$.
      - text: A corner card belongs to two sides. How many stars were counted twice?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: Each corner star was counted on both of its sides.}
            - {text: '4', feedback: 'One corner has a heart, and hearts were never counted.'}
      - text: Take away one extra count for each corner star. There are $12 - 3 = 9$ stars. The picture shows one way they could lie.
        figure:
          type: grid
          altText: One possible frame with every card face up. It has 3 corner stars and 6 other stars.
          rows: ['cshsc', 'h___s', 's___h', 'h___s', 'chshh']
          legend: {s: yellow star, h: red heart, c: {shape: star, shapeFill: yellow, fill: cream}}
          cell: 36
          top: ['', '', 4, '', '']
          right: ['', '', 3, '', '']
          bottom: ['', '', 2, '', '']
          left: ['', '', 3, '', '']
