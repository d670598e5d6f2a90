body: |
  A half and a third are different sizes, so you cannot count them together yet. Cut both into sixths, and you can: $\frac{3}{6} + \frac{2}{6} = \frac{5}{6}$.

  ### Why only the tops add

  The bottom, or **denominator**, names the size of the piece. The top counts pieces. Just as 3 inches and 2 inches make 5 inches, 3 sixths and 2 sixths make 5 sixths. Subtracting works the same way.

  ### Choose one piece size

  A **common denominator** is a multiple of every bottom. For fourths and tenths, count by tens until you reach a multiple of 4: 10, 20. Each fourth is 5 twentieths, and each tenth is 2.

  $$\frac{3}{4} - \frac{3}{10} = \frac{15}{20} - \frac{6}{20} = \frac{9}{20}$$

  In a puzzle with many fractions, rename them all at once. What remains is a puzzle about whole numbers.

  ### Mixed numbers

  The **mixed number** $2\frac{3}{4}$ means $2 + \frac{3}{4}$. Add wholes to wholes and fractions to fractions. Only the fractions decide whether the sum is a whole number.

  Too many pieces? **Carry** a whole: $\frac{5}{4} = 1\frac{1}{4}$. Too few to subtract? **Borrow** one: $3\frac{1}{4} = 2 + \frac{5}{4}$. Or cut up all the wholes: $3\frac{1}{4} = \frac{13}{4}$.

  ### Look before you add

  - Simplify first: $\frac{5}{15} + \frac{7}{21}$ is just $\frac{1}{3} + \frac{1}{3}$.
  - Pair fractions with the same bottom, such as $\frac{2}{9} + \frac{7}{9} = 1$.
  - Near a whole, count what is missing. $\frac{9}{10}$ and $\frac{4}{5}$ are 1 tenth and 2 tenths short of 1, so their sum is $2 - \frac{3}{10}$.
figure:
  type: barModel
  altText: One half and one third laid end to end reach exactly as far as five sixths.
  bars:
    - parts: [{size: 3, text: 1/2, fill: shade}, {size: 2, text: 1/3, fill: yellow}, {dashed: true}]
    - parts: [{text: 1/6, count: 3, fill: shade}, {text: 1/6, count: 2, fill: yellow}, {dashed: true}]
      braces: [{text: 5 sixths, to: 5}]
widget:
  type: fractionBars
  first: [1, 4]
  second: [2, 3]
  operation: add
  adjustable: [firstSplit, secondSplit]
  challenge:
    prompt: Do $\frac{1}{4}$ and $\frac{2}{3}$ make a whole? Cut the bars until their pieces match.
    success: They make $\frac{11}{12}$, just short of a whole. To match, both bars need the same number of pieces, a multiple of both 4 and 3.
    result: 11/12
recognitionCues:
  - Lengths or amounts in different fractions are joined, poured or cut off.
  - A sum of fractions must come out as a whole number.
  - A long sum has denominators that repeat.
commonMistakes:
  - Adding the bottoms. $\frac{1}{2} + \frac{1}{3}$ cannot be $\frac{2}{5}$, which is less than a half.
  - Changing the bottom of a fraction and forgetting to change its top.
  - Subtracting the fraction parts in the wrong order to avoid borrowing.
examples:
  - gradeBand: 3-5
    stem: Two moles dig straight toward each other from burrows $4\frac{1}{4}$ yards apart. One has dug $1\frac{1}{2}$ yards, and the other $1\frac{7}{8}$ yards. How far apart are they now?
    figure:
      type: barModel
      altText: A stretch of 4 and one fourth yards has a tunnel at each end and an unknown gap between them.
      bars:
        - parts: [{size: 12, text: 1 1/2}, {size: 7, text: '?', fill: white}, {size: 15, text: 1 7/8, fill: yellow}]
          braces: [{text: 4 1/4, above: true}]
    steps:
      - text: 'Halves and fourths can both be cut into eighths, so measure everything in eighths: $1\frac{1}{2} = 1\frac{4}{8}$ and $4\frac{1}{4} = 4\frac{2}{8}$.'
        figure:
          type: barModel
          altText: The same lengths in eighths. The tunnels are 1 and four eighths and 1 and seven eighths, out of 4 and two eighths.
          bars:
            - parts: [{size: 12, text: 1 4/8}, {size: 7, text: '?', fill: white}, {size: 15, text: 1 7/8, fill: yellow}]
              braces: [{text: 4 2/8, above: true}]
      - text: How many yards have the moles dug together?
        checkpoint:
          options:
            - {text: '$2\frac{3}{8}$', feedback: Eleven eighths make 1 whole and 3 eighths. Carry that whole.}
            - {text: '$2\frac{11}{16}$', feedback: 'Eighths plus eighths are still eighths. Add only the tops.'}
            - {text: '$3\frac{3}{8}$', correct: true, feedback: '$2 + \frac{11}{8} = 3\frac{3}{8}$.'}
      - text: 'Subtract that from $4\frac{2}{8}$. You cannot take 3 eighths from 2 eighths, so borrow a whole: $4\frac{2}{8} = 3 + \frac{10}{8}$.'
      - text: Taking away 3 wholes and 3 eighths leaves $\frac{10}{8} - \frac{3}{8} = \frac{7}{8}$. The moles are $\frac{7}{8}$ of a yard apart.
  - gradeBand: 3-5
    stem: After a bake sale, $1\frac{3}{4}$ apple pies, $2\frac{5}{6}$ peach pies and $\frac{11}{12}$ of a lime pie are left. All the pies were the same size. How much pie is left in all?
    steps:
      - text: Each amount is one slice short of a whole number. With those slices back, there would be $2 + 3 + 1 = 6$ pies. So add up the small missing slices, and take them away from 6.
        figure:
          type: panels
          altText: The three cut pies are missing one fourth, one sixth and one twelfth.
          panels:
            - type: geometry
              caption: 1/4 gone
              shapes:
                - {circle: [0, 0], r: 2, fill: white, dashed: true}
                - {sector: [0, 0], r: 2, from: 90, to: 360, fill: shade}
            - type: geometry
              caption: 1/6 gone
              shapes:
                - {circle: [0, 0], r: 2, fill: white, dashed: true}
                - {sector: [0, 0], r: 2, from: 60, to: 360, fill: yellow}
            - type: geometry
              caption: 1/12 gone
              shapes:
                - {circle: [0, 0], r: 2, fill: white, dashed: true}
                - {sector: [0, 0], r: 2, from: 30, to: 360, fill: green}
      - text: Twelfths can measure all three slices. What is $\frac{1}{4} + \frac{1}{6} + \frac{1}{12}$?
        checkpoint:
          options:
            - {text: '$\frac{6}{12}$', correct: true, feedback: 'The slices are 3, 2 and 1 twelfths.'}
            - {text: '$\frac{3}{12}$', feedback: 'The tops change too. One fourth alone is 3 twelfths.'}
            - {text: '$\frac{3}{22}$', feedback: That adds the bottoms. It is even less than the first slice.}
      - text: The missing slices make half of a pie, so $6 - \frac{1}{2} = 5\frac{1}{2}$ pies are left.
        figure:
          type: geometry
          altText: Slices of one fourth, one sixth and one twelfth fit together as half of a pie.
          shapes:
            - {sector: [0, 0], r: 2, from: 90, to: 180, fill: shade, label: 3/12}
            - {sector: [0, 0], r: 2, from: 30, to: 90, fill: yellow, label: 2/12}
            - {sector: [0, 0], r: 2, from: 0, to: 30, fill: green, label: 1/12}
  - gradeBand: 6-8
    stem: Five bags of spice weigh $\frac{1}{8}$, $\frac{1}{4}$, $\frac{1}{3}$, $\frac{2}{3}$ and $\frac{7}{8}$ pound. Zara puts all five on a two-pan scale, and it balances. What shares a pan with the heaviest bag?
    steps:
      - text: Testing groups of fractions is slow, so rename all five at once. What is their least common denominator?
        checkpoint:
          options:
            - {text: '12', feedback: 'Twelfths measure thirds and fourths, but not eighths.'}
            - {text: '24', correct: true, feedback: 'It is the first multiple of 8 that 3 and 4 divide.'}
            - {text: '96', feedback: '$8 \times 4 \times 3$ works, but the 4 is already inside the 8.'}
      - text: In twenty-fourths, the bags weigh 3, 6, 8, 16 and 21. Now it is a puzzle about whole numbers.
        figure:
          type: table
          header: column
          altText: One eighth, one fourth, one third, two thirds and seven eighths are 3, 6, 8, 16 and 21 twenty-fourths.
          rows:
            - [Pounds, 1/8, 1/4, 1/3, 2/3, 7/8]
            - [24ths, 3, 6, 8, 16, 21]
      - text: The total is $3 + 6 + 8 + 16 + 21 = 54$, so each pan holds 27. The heaviest bag needs $27 - 21 = 6$ more.
      - text: Only one choice makes 6 twenty-fourths. It is the bag that weighs $\frac{1}{4}$ pound.
        figure:
          type: balance
          altText: Weights of 21 and 6 balance weights of 3, 8 and 16.
          left: [21, 6]
          right: [3, 8, 16]
  - gradeBand: 6-8
    stem: A trophy is a stack of a base $1\frac{1}{4}$ inches tall, some blocks each $2\frac{5}{12}$ inches tall, and a star $1\frac{2}{3}$ inches tall. Its height is a whole number of inches. What is its least possible height?
    steps:
      - text: Only the fraction parts decide whether the height is whole, so set the whole inches aside. The base and star give $\frac{1}{4} + \frac{2}{3} = \frac{11}{12}$.
      - text: Each block adds 5 more twelfths. What must the total number of twelfths be?
        checkpoint:
          options:
            - {text: Exactly 12, feedback: 'One block already passes 12. The fractions may make several wholes.'}
            - {text: A multiple of 5, feedback: 'The count grows by 5, but it takes 12 twelfths to make a whole.'}
            - {text: A multiple of 12, correct: true, feedback: Every 12 twelfths carry as 1 whole inch.}
      - text: Count on from 11 by fives. The first multiple of 12 is 36, after 5 blocks. That carries $\frac{36}{12} = 3$ inches.
        figure:
          type: table
          header: column
          altText: With 1 to 5 blocks, the twelfths total 16, 21, 26, 31 and 36.
          rows:
            - [Blocks, 1, 2, 3, 4, 5]
            - [12ths, 16, 21, 26, 31, {text: 36, fill: yellow}]
      - text: The whole inches set aside make $1 + 5 \times 2 + 1 = 12$. The least height is $12 + 3 = 15$ inches.
