body: |
  A mirror line gives every spot a **partner**, straight across the line and just as far from it. A spot on the line is its own partner. When all partners match, the line is a **line of symmetry**.

  ### Flips and turns

  - A **flip** across an upright line swaps left and right. A level line swaps top and bottom. A square's diagonal swaps rows and columns.
  - A **half turn** sends each spot through the center, equally far out the other side.
  - A **quarter turn** clockwise moves a square's top row to its right side.

  Lengths, areas and neighbors all stay the same. So you can measure a part by measuring its partner.

  ### Find the line or the center

  A mirror line runs halfway between partners. Guess one pair, draw its line, and test the other spots. Also try lines that pass through spots.

  The center of a turn is equally far from where a spot starts and where it lands.

  ### Why groups do the work

  A spot only has to match its own partners. So a design splits into **groups**, and you can fix or count each group by itself.

  One mirror makes pairs. Two mirrors that cross like a plus sign make fours. Spots on a mirror line or at the center make smaller groups. If 7 dots have a mirror line, they cannot all pair up, so at least one lies on it.

  ### Repeating a move

  The same flip twice changes nothing. Flips across two crossing lines make a turn. And one line of symmetry reflects any other into a line of symmetry.

  A wheel with 5 evenly spaced spokes repeats every $360^\circ \div 5 = 72^\circ$. A design with several parts repeats only when all of them do.
figure:
  type: geometry
  altText: A rocket shape with a dashed mirror line. Two dots are each 2 from the line, two others are each 4 from it, and the dot at the tip is on the line.
  points: {a: [0, 7], b: [2, 4.5], c: [2, 2.8], d: [4, 1], e: [1.5, 0], f: [-1.5, 0], g: [-4, 1], h: [-2, 2.8], i: [-2, 4.5]}
  shapes:
    - {polygon: a b c d e f g h i, fill: light}
    - {line: [[0, -0.7], [0, 7.7]], dashed: true, color: purple}
    - {line: i b, color: orange}
    - {line: g d, color: blue}
    - {dots: i b, color: orange}
    - {dots: g d, color: blue}
    - {dots: [a]}
    - {text: 2, at: [-0.8, 4.5], side: s, color: orange}
    - {text: 2, at: [0.8, 4.5], side: s, color: orange}
    - {text: 4, at: [-1.7, 1], side: n, color: blue}
    - {text: 4, at: [1.7, 1], side: n, color: blue}
widget:
  type: mirror
  rows: ['X.X..', '....X', '..X..', '.X...', '...X.']
  symmetry: diagonal
  challenge:
    prompt: This mirror line is slanted. Give every purple square its partner.
    success: Row 1, column 3 pairs with row 3, column 1. The two squares on the line are their own partners.
    complete: true
recognitionCues:
  - There is a mirror, a reflection in water or a dashed line.
  - Something is spun, flipped over or seen from behind.
  - A design must look the same after a turn, or read the same from both ends.
commonMistakes:
  - Sliding a copy across the line instead of flipping it.
  - Doubling a spot that lies on the mirror line.
  - Treating a half turn as a flip. It swaps top with bottom **and** left with right.
  - Forgetting to try slanted mirror lines.
beginnerBody: |
  In a mirror, each thing has a **twin** that faces the other way. Near things stay near the line. Far things stay far.

  A thing right **on** the line needs no twin.

  A **half turn** spins a picture upside down. Each thing goes across the middle, to the other side.
beginnerFigure:
  type: geometry
  altText: Two ducks face each other near a dashed mirror line. Two snails face each other far from it. One star sits on the line.
  shapes:
    - {rect: [-4, 0, 8, 5.4], fill: light, color: none, round: 0.3}
    - {line: [[0, -0.3], [0, 5.7]], dashed: true, color: purple}
    - {star: 5, r: 0.7, at: [0, 4.4], fill: yellow}
    - {object: duck, at: [-1, 2.7], size: 1.4, mirror: true}
    - {object: duck, at: [1, 2.7], size: 1.4}
    - {object: snail, at: [-3, 1], size: 1.4, mirror: true}
    - {object: snail, at: [3, 1], size: 1.4}
beginnerWidget:
  type: mirror
  rows: ['X...', '.X..', 'XX..']
  challenge:
    prompt: Tap boxes to give each purple box a mirror twin.
    success: Boxes next to the line have twins next to it. Far boxes have far twins.
    complete: true
beginnerRecognitionCues:
  - Two sides match like in a mirror.
  - A card spins around or flips over.
beginnerCommonMistakes:
  - Do not just copy. A mirror twin faces the other way.
  - Count a thing on the line only once.
  - A mirror under a picture swaps up and down, not left and right.
examples:
  - gradeBand: 1-2
    stem: Bo wants the two sides of his shelf to match like in a mirror. Which toy goes in the box with the question mark?
    figure:
      type: grid
      altText: A shelf of six boxes with a dashed line in the middle. From the left come a ball, a drum and a teddy bear. The last box on the right has a question mark.
      rows: ['bdt..?']
      legend: &toys {b: soccer-ball, d: drum, t: teddy-bear}
      folds: &shelfLine [[[0, 3], [1, 3]]]
    steps:
      - text: Each toy is as far from the line as its twin. So start at the line. The bear is next to it, and its twin is too.
        figure:
          type: grid
          altText: A bear is on each side of the line. The boxes are numbered 1, 2 and 3 going out from the line both ways.
          rows: ['bdtt.?']
          legend: *toys
          folds: *shelfLine
          bottom: &shelfDistances [3, 2, 1, 1, 2, 3]
      - text: The question mark is in box 3 from the line. Which toy is its twin?
        checkpoint:
          options:
            - {text: The ball, correct: true, feedback: The ball is in box 3 on the other side.}
            - {text: The drum, feedback: The drum is in box 2. Go one box more.}
            - {text: The bear, feedback: 'Count from the line, not from the end of the shelf.'}
      - text: Going out from the line, both sides go bear, drum, ball. Bo needs a **ball**.
        figure:
          type: grid
          altText: The full shelf holds a ball, a drum, a bear, a bear, a drum and a ball.
          rows: ['bdtteb']
          legend: {b: soccer-ball, d: drum, t: teddy-bear, e: {object: drum, mirror: true}}
          folds: *shelfLine
          bottom: *shelfDistances
  - gradeBand: 1-2
    stem: Uma spins this plate until the cupcake is where the apple is now. Which snack ends up next to the dog?
    figure:
      type: geometry
      altText: A round plate. Clockwise from the top are a cupcake, a banana, a cookie, an apple, a carrot and cheese. A dog sits next to the cookie.
      points: &platePoints {o: [0, 0], a: {polar: [2.1, 90]}, b: {polar: [2.1, 30]}, c: {polar: [2.1, -30]}, d: {polar: [2.1, -90]}, e: {polar: [2.1, 210]}, f: {polar: [2.1, 150]}}
      shapes:
        - &plate {circle: o, r: 3, fill: light}
        - &dog {object: dog-face, at: [3.5, -2], size: 1.5}
        - &cupcake {object: cupcake, at: a, size: 1.2}
        - &banana {object: banana, at: b, size: 1.2}
        - &cookie {object: cookie, at: c, size: 1.2}
        - &apple {object: red-apple, at: d, size: 1.2}
        - &carrot {object: carrot, at: e, size: 1.2}
        - &cheese {object: cheese-wedge, at: f, size: 1.2}
    steps:
      - text: The cupcake goes from the top to the bottom. That is a half turn. Every snack ends up across the middle.
        figure:
          type: geometry
          altText: An arrow runs from the cupcake through the middle of the plate to the apple.
          points: *platePoints
          shapes:
            - *plate
            - *dog
            - *cupcake
            - *banana
            - *cookie
            - *apple
            - *carrot
            - *cheese
            - {line: [[0, 1.35], [0, -1.35]], arrow: true, color: orange}
            - {dots: [o]}
      - text: Start at the dog. Go straight through the middle dot. Which snack is on the far side?
        checkpoint:
          options:
            - {text: The banana, feedback: That line goes up. It misses the middle dot.}
            - {text: The carrot, feedback: That line goes under the middle dot.}
            - {text: The cheese, correct: true, feedback: The cheese and the cookie trade places.}
      - text: After the half turn, the **cheese** is next to the dog.
        figure:
          type: geometry
          altText: The plate after the half turn. The cupcake is at the bottom and the cheese is next to the dog.
          points: *platePoints
          shapes:
            - *plate
            - *dog
            - {object: cupcake, at: d, size: 1.2, rotate: 180}
            - {object: banana, at: e, size: 1.2, rotate: 180}
            - {object: cookie, at: f, size: 1.2, rotate: 180}
            - {object: red-apple, at: a, size: 1.2, rotate: 180}
            - {object: carrot, at: b, size: 1.2, rotate: 180}
            - {object: cheese-wedge, at: c, size: 1.2, rotate: 180}
            - {line: [[-1.13, 0.65], [1.13, -0.65]], arrow: true, color: orange}
            - {dots: [o]}
  - gradeBand: 3-5
    stem: Dara has planted four tulips. She wants both dashed lines to be lines of symmetry of her garden. What is the smallest number of tulips she must add?
    figure:
      type: grid
      altText: A 5 by 5 garden with dashed lines through its middle row and middle column. Tulips are in row 1 column 2, row 2 column 5, row 3 column 2 and row 5 column 4.
      rows: ['.t...', '....t', '.t...', '.....', '...t.']
      legend: &tulips {t: tulip, n: {object: tulip, fill: yellow}}
      folds: &gardenLines [[[0, 2.5], [5, 2.5]], [[2.5, 0], [2.5, 5]]]
    steps:
      - text: Each tulip needs its whole group of partners, so finish one group at a time. The tulip on the right edge needs 3 more to make a group of four.
        figure:
          type: grid
          altText: Three new tulips complete the group on the left and right edges.
          rows: ['.t...', 'n...t', '.t...', 'n...n', '...t.']
          legend: *tulips
          folds: *gardenLines
      - text: Now look at the tulips in the top and bottom rows. How many more do they need in all?
        checkpoint:
          options:
            - {text: '0', feedback: The top tulip has no partner across either line yet.}
            - {text: '2', correct: true, feedback: They belong to the same group of four.}
            - {text: '6', feedback: 'Flip the top tulip across one line, then the other. It lands on the bottom tulip, so they share a group.'}
      - text: The last tulip sits on a dashed line. How many more does it need?
        figure:
          type: grid
          altText: Two more tulips complete the group in the top and bottom rows.
          rows: ['.t.n.', 'n...t', '.t...', 'n...n', '.n.t.']
          legend: *tulips
          folds: *gardenLines
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: 'It is its own partner across that line, so only the other line needs a new tulip.'}
            - {text: '3', feedback: A flip across the line that it sits on does not move it. Its group is smaller.}
      - text: Dara must add $3 + 2 + 1 = 6$ tulips.
        figure:
          type: grid
          altText: The finished garden, with six new tulips highlighted.
          rows: ['.t.n.', 'n...t', '.t.n.', 'n...n', '.n.t.']
          legend: *tulips
          folds: *gardenLines
  - gradeBand: 3-5
    stem: Nico has shaded one square of this tile. He shades three more, and now the shading looks the same after a quarter turn. Which three does he shade?
    figure:
      type: grid
      altText: A 4 by 4 tile whose top row is A, a shaded square, B and C. The letters continue clockwise around the border, with D, E and F down the right side, G, H and I along the bottom, and J and K up the left side.
      rows: ['A#BC', 'K..D', 'J..E', 'IHGF']
    steps:
      - text: Wherever the shaded square lands must be shaded too. Follow it through a quarter turn clockwise, the way clock hands go. The top row becomes the right side, and corner A lands on corner C.
      - text: Where does the shaded square land?
        checkpoint:
          options:
            - {text: On B, feedback: That is a flip from left to right. A quarter turn takes it out of the top row.}
            - {text: On D, correct: true, feedback: 'It is one step past corner A, so it lands one step past corner C.'}
            - {text: On E, feedback: 'It starts next to corner A, so it must land next to corner C.'}
      - text: Two more quarter turns take it one step past corner F, then one step past corner I. Nico shades **D, G and J**.
        figure:
          type: grid
          altText: The first shaded square and the highlighted squares D, G and J make a pinwheel.
          rows: ['A#BC', 'K..d', 'j..E', 'IHgF']
          legend: {d: {text: D, fill: yellow}, g: {text: G, fill: yellow}, j: {text: J, fill: yellow}}
  - gradeBand: 6-8
    stem: A key card has 15 squares, and exactly 5 are punched. The pattern must be the same after a half turn, so that either end can go into the lock. One pattern is shown. How many are possible?
    figure:
      type: grid
      altText: A card of 3 rows and 5 columns, with holes in the first and fourth squares of the top row, the center, and the second and fifth squares of the bottom row.
      rows: ['#####', '#####', '#####']
      holes: [[0.5, 0.5], [0.5, 3.5], [1.5, 2.5], [2.5, 1.5], [2.5, 4.5]]
    steps:
      - text: Partners must match, so choose whole groups instead of squares. A half turn swaps the squares in 7 pairs and leaves the center where it is.
        figure:
          type: grid
          altText: The letters A to G each mark two squares on opposite sides of the shaded center square.
          rows: ['ABCDE', 'FG#GF', 'EDCBA']
      - text: Is the center punched in a pattern with 5 holes?
        checkpoint:
          options:
            - {text: Always, correct: true, feedback: 'Pairs give an even number of holes, and 5 is odd.'}
            - {text: Only sometimes, feedback: Try making exactly 5 holes from whole pairs alone.}
      - text: The other 4 holes are two of the 7 pairs. In how many ways can they be chosen?
        checkpoint:
          options:
            - {text: '14', feedback: That counts the lettered squares. Count the ways to pick two different letters.}
            - {text: '21', correct: true, feedback: 'There are $7 \times 6 = 42$ picks in order, and each pattern comes up twice.'}
            - {text: '42', feedback: Punching A and then D makes the same card as D and then A.}
      - text: Each choice of two pairs, with the center, makes one card. There are **21 patterns**.
  - gradeBand: 6-8
    stem: Lines $m$ and $n$ meet at $40^\circ$. Each click of a button reflects dot $P$ across $m$ and then across $n$. After how many clicks is the dot first back where it started?
    figure:
      type: geometry
      altText: Lines m and n meet at O at 40 degrees. Dot P lies just outside that angle, near m.
      points: {O: [0, 0], P: {polar: [5, 45]}, m: {polar: [6, 60]}, n: {polar: [6, 100]}, s: {polar: [1, 240]}, t: {polar: [1, 280]}}
      labels: {O: w, P: e}
      shapes:
        - &lineM {line: s m, dashed: true, color: purple}
        - &lineN {line: t n, dashed: true, color: purple}
        - &labelM {text: m, at: m, side: ne, color: purple}
        - &labelN {text: n, at: n, side: n, color: purple}
        - &mirrorAngle {angle: m O n, label: 40°}
    steps:
      - text: 'Find what one click does. A flip keeps the distance from $O$, so the dot stays on a circle. It goes from $P$ to $Q$ to $R$, landing as far past each line as it was before it.'
        figure:
          type: geometry
          altText: On an arc around O, line m is halfway between P and Q, and line n is halfway between Q and R.
          points: {O: [0, 0], P: {polar: [5, 45]}, Q: {polar: [5, 75]}, R: {polar: [5, 125]}, m: {polar: [6, 60]}, n: {polar: [6, 100]}, s: {polar: [1, 240]}, t: {polar: [1, 280]}}
          labels: {O: w, P: e, Q: n, R: w}
          shapes:
            - *lineM
            - *lineN
            - *labelM
            - *labelN
            - *mirrorAngle
            - {arc: O, r: 5, from: 45, to: 75, color: orange, width: thick}
            - {arc: O, r: 5, from: 75, to: 125, color: blue, width: thick}
            - {dots: P Q R}
      - text: How far around $O$ is it from $P$ to $R$?
        checkpoint:
          options:
            - {text: $40^\circ$, feedback: Only half of each arc lies between the lines. The other halves count too.}
            - {text: It depends on $P$, feedback: 'Moving $P$ a little changes both arcs, but their inner halves still add up to $40^\circ$.'}
            - {text: $80^\circ$, correct: true, feedback: 'Half of each arc lies between the lines, so the trip is twice $40^\circ$.'}
      - text: Two flips make a turn around $O$, so every click turns the dot the same $80^\circ$. The dot is back when the clicks add up to whole turns. One turn does not work, because 360 is not a multiple of 80.
      - text: Two turns are $720^\circ$, so the dot is first back after $720 \div 80 = 9$ clicks.
