body: |
  Every fold line, or **crease**, is a mirror. To see inside a folded sheet, undo the folds one at a time, **last fold first**. Each time, copy every hole across the crease that you open.

  ### Why a crease is a mirror

  Paper does not stretch, so two spots that land on each other are equally far from the crease. That puts the crease **halfway** between twin holes, even when the fold is not in the middle. Edges folded together have equal lengths. Later creases get copied just like holes.

  ### Count the layers

  A punch makes one hole in each **layer**. Folding in half doubles the layers: 2, 4, 8. A small flap adds layers only where it lies.

  Area works the same way. A patch of 5 square inches that is 4 layers thick opens to $4 \times 5 = 20$ square inches.

  ### Cuts that touch a fold

  Along a fold, two layers are still joined. A notch there meets its mirror image and opens into **one** hole. A scrap cut there is one piece, twice as wide as it looks. A notch in an open edge only nicks the border.

  So mark which edges are folds. A square folded in half both ways has two, and they meet at the sheet's center.

  ### Which layer is on top?

  A fold turns over everything that it moves. The flap shows its back, and its lowest layer becomes the highest. After a fold in half, the top and bottom layers are joined like the covers of a book.

  Half of the layers now face down. So the next fold makes **valleys** in half of them and **ridges** in the rest.
figure:
  type: panels
  altText: A folded square with one hole opens downward to show two holes, then opens to the right to show four.
  between: arrow
  panels:
    - {type: grid, rows: ['##', '##'], gridLines: none, holes: [[0.6, 1.3]], caption: Folded}
    - {type: grid, rows: ['##', '##', '##', '##'], gridLines: none, folds: [[[2, 0], [2, 2]]], holes: [[0.6, 1.3], [3.4, 1.3]], caption: Open}
    - {type: grid, rows: ['####', '####', '####', '####'], gridLines: none, folds: [[[0, 2], [4, 2]]], holes: [[0.6, 1.3], [3.4, 1.3], [0.6, 2.7], [3.4, 2.7]], caption: Open again}
widget:
  type: paperFold
  folds: [vertical, horizontal]
  challenge:
    prompt: The sheet is folded twice. Punch it so that it opens into this ring of holes.
    success: Two punches through 4 layers made all 8 holes. One quarter of the sheet decides the other three.
    pattern: ['.oo.', 'o..o', 'o..o', '.oo.']
recognitionCues:
  - Paper is folded, then punched, pinned or cut.
  - You see the open sheet and must work out where it was folded.
  - The problem asks about layers, or what lands on what.
commonMistakes:
  - Sliding a hole across the crease instead of mirroring it.
  - Counting two holes for a cut that lies on a fold.
  - Saying that three folds in half make 6 layers. They make 8.
  - Doubling a part that the flap does not cover.
beginnerBody: |
  Fold a paper in half. Now it has 2 **layers**. One poke makes 2 holes.

  Open it. The fold line is like a **mirror**. Each hole is as far from the line as its twin.

  Fold in half again, and you get 4 layers. The part that moves flips over. Open the last fold first.
beginnerFigure:
  type: panels
  altText: A folded paper has one hole far from the fold. Opened, it has two holes, each far from the fold line.
  between: arrow
  panels:
    - {type: grid, rows: ['##', '##', '##'], gridLines: none, folds: [[[0, 2], [3, 2]]], holes: [[1, 0.6]], caption: Folded}
    - {type: grid, rows: ['####', '####', '####'], gridLines: none, folds: [[[0, 2], [3, 2]]], holes: [[1, 0.6], [1, 3.4]], caption: Open}
beginnerWidget:
  type: paperFold
  folds: [vertical]
  challenge:
    prompt: Tap the folded paper to poke holes. Make it match the goal.
    success: Each poke made 2 holes. The poke near the fold made holes close together.
    pattern: ['o..o', '....', '.oo.', '....']
beginnerRecognitionCues:
  - Someone folds a paper and cuts or pokes it.
  - You need to tell how it looks when it is open.
beginnerCommonMistakes:
  - A cut on the fold makes one big hole, not two.
  - The fold is not always in the middle.
examples:
  - gradeBand: 1-2
    stem: Eli folds a paper in half. He cuts out the 3 black bits. Then he opens it. How many holes does he see?
    figure:
      type: geometry
      altText: A folded paper with its fold on the right. Two black triangles touch the fold. A black square is away from the fold.
      shapes:
        - {rect: [-4, 0, 4, 6], fill: shade}
        - {polygon: [[0, 5.3], [-1.1, 4.4], [0, 3.5]], fill: black}
        - {polygon: [[0, 2.5], [-1.1, 1.6], [0, 0.7]], fill: black}
        - {rect: [-3.2, 2.5, 1, 1], fill: black}
        - &middleFold {line: [[0, -0.5], [0, 6.5]], dashed: true, color: orange}
        - {text: fold, at: [0, 3], side: e, color: orange}
    steps:
      - text: Look at one cut at a time. The square is away from the fold. It makes a hole in each half. That is 2 holes.
      - text: Each triangle is **on** the fold. How many holes does one triangle make?
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: The triangle and its twin touch. They make one big hole.}
            - {text: '2', feedback: There is no paper between the triangle and its twin. They join up.}
      - text: The square makes 2 holes. Each triangle makes 1. Eli sees $2 + 1 + 1 = 4$ holes.
        figure:
          type: geometry
          altText: The open paper has two diamond holes on the fold line and a square hole on each side.
          shapes:
            - {rect: [-4, 0, 8, 6], fill: shade}
            - *middleFold
            - {polygon: [[0, 5.3], [-1.1, 4.4], [0, 3.5], [1.1, 4.4]], fill: white}
            - {polygon: [[0, 2.5], [-1.1, 1.6], [0, 0.7], [1.1, 1.6]], fill: white}
            - {rect: [-3.2, 2.5, 1, 1], fill: white}
            - {rect: [2.2, 2.5, 1, 1], fill: white}
  - gradeBand: 1-2
    stem: Mae folds this strip one time. The bee lands on the flower. What does the mouse land on?
    figure:
      type: grid
      altText: A strip of seven boxes with cheese, a strawberry, a flower, two empty boxes, a bee and a mouse.
      rows: &strip ['csf..bm']
      legend: &stripPictures {c: cheese-wedge, s: strawberry, f: sunflower, b: honeybee, m: mouse-face}
    steps:
      - text: First find the fold. The bee and the flower meet, so the fold is halfway between them.
        figure:
          type: grid
          altText: A dashed fold line lies between the two empty boxes. The flower and the bee are each in box 2 from the fold, and the mouse is in box 3.
          rows: *strip
          legend: *stripPictures
          folds: &stripFold [[[0, 4], [1, 4]]]
          bottom: ['', '', 2, 1, 1, 2, 3]
      - text: The mouse is in box 3 from the fold. What is in box 3 on the other side?
        checkpoint:
          options:
            - {text: The cheese, feedback: The cheese is in box 4. The ends meet only when you fold in half.}
            - {text: The strawberry, correct: true, feedback: It is one box past the flower.}
      - text: Boxes with the same number meet. The mouse lands on the **strawberry**.
        figure:
          type: grid
          altText: The strawberry and the mouse are highlighted. Each is in box 3 from the fold.
          rows: *strip
          legend: {c: cheese-wedge, s: {object: strawberry, fill: yellow}, f: sunflower, b: honeybee, m: {object: mouse-face, fill: yellow}}
          folds: *stripFold
          bottom: [4, 3, 2, 1, 1, 2, 3]
  - gradeBand: 3-5
    stem: Yara folds a square twice to make a snowflake. She cuts the four black bits out of all the layers and opens it. How many holes have paper all around them?
    figure:
      type: panels
      altText: A square is folded along a diagonal, then in half again into a small triangle. Black cuts are at the top tip and in the middle of each of its three sides.
      between: arrow
      columns: 2
      panels:
        - type: geometry
          caption: Fold
          shapes:
            - {rect: [-4, -4, 8, 8], fill: shade}
            - &firstCrease {line: [[-4, -4], [4, 4]], dashed: true}
            - {line: [[-2, 2], [2, -2]], arrow: true, color: orange}
        - type: geometry
          caption: Fold again
          shapes:
            - &halfSheet {polygon: [[-4, -4], [4, -4], [4, 4]], fill: shade}
            - &secondCrease {line: [[0, 0], [4, -4]], dashed: true}
            - {line: [[3.3, 0], [0, -3.3]], arrow: true, color: orange}
        - type: geometry
          caption: Cut
          shapes:
            - {polygon: [[-4, -4], [4, -4], [0, 0]], fill: shade}
            - {sector: [0, 0], r: 1.2, from: 225, to: 315, fill: black}
            - &leftCut {sector: [-2.1, -2.1], r: 0.7, from: 225, to: 405, fill: black}
            - {sector: [2.1, -2.1], r: 0.7, from: 135, to: 315, fill: black}
            - &bottomCut {sector: [0, -4], r: 0.7, from: 0, to: 180, fill: black}
    steps:
      - text: Undo the last fold first, and mirror every cut across it. The cut on that fold joins its twin to make one round hole.
        figure:
          type: geometry
          altText: The sheet opened once. Its long slanted side is a fold with three cuts. One round hole is inside, and each short side has one cut.
          shapes:
            - *halfSheet
            - *secondCrease
            - *leftCut
            - *bottomCut
            - {sector: [0, 0], r: 1.2, from: 225, to: 405, fill: black}
            - {sector: [2.1, 2.1], r: 0.7, from: 225, to: 405, fill: black}
            - {sector: [4, 0], r: 0.7, from: 90, to: 270, fill: black}
            - {circle: [2.1, -2.1], r: 0.7, fill: black}
            - {line: [[-4, -4], [4, 4]], color: orange, width: thick}
            - {text: fold, at: [-0.2, 0.2], side: nw, color: orange}
      - text: The long slanted side is still a fold. How many holes will its three cuts make?
        checkpoint:
          options:
            - {text: '0', feedback: 'That side looks like an edge now, but it opens into the middle of the sheet.'}
            - {text: '3', correct: true, feedback: Each cut joins its mirror image across the fold.}
            - {text: '6', feedback: 'A cut on a fold touches its twin, so the two make just one hole.'}
      - text: The round hole is away from that fold, so it becomes 2 holes. The cuts on the bottom and right sides only nick the border.
      - text: The snowflake has $3 + 2 = 5$ holes.
        figure:
          type: geometry
          altText: The open square has a large hole in the center, four small holes on the diagonals, and a nick in each side.
          shapes:
            - {region: [[-4, -4], [-0.7, -4], {arc: [0, -4], to: [0.7, -4], clockwise: true}, [4, -4], [4, -0.7], {arc: [4, 0], to: [4, 0.7], clockwise: true}, [4, 4], [0.7, 4], {arc: [0, 4], to: [-0.7, 4], clockwise: true}, [-4, 4], [-4, 0.7], {arc: [-4, 0], to: [-4, -0.7], clockwise: true}], fill: shade}
            - *firstCrease
            - {line: [[-4, 4], [4, -4]], dashed: true}
            - {circle: [0, 0], r: 1.2, fill: white}
            - {circle: [2.1, 2.1], r: 0.7, fill: white}
            - {circle: [2.1, -2.1], r: 0.7, fill: white}
            - {circle: [-2.1, 2.1], r: 0.7, fill: white}
            - {circle: [-2.1, -2.1], r: 0.7, fill: white}
  - gradeBand: 3-5
    stem: Ike folds the right half of this strip on top of the left half. Then he does that again. What word do the layers spell, from top to bottom?
    figure:
      type: grid
      altText: A strip of four squares with the letters S, T, O and P. A dashed fold line is in the middle.
      rows: ['STOP']
      folds: [[[0, 2], [1, 2]]]
    steps:
      - text: Follow one fold at a time. The crease is a mirror, so O lands on T and P lands on S. Draw the layers from the side.
        figure:
          type: geometry
          altText: Two layers from the side. P lies on S on the left, and O lies on T on the right. An arrow shows the right pile folding over to the left.
          shapes:
            - &layerS {rect: [0, 0, 4, 1], fill: light, label: S}
            - &layerP {rect: [0, 1, 4, 1], fill: light, label: P}
            - {rect: [4, 0, 4, 1], fill: cream, label: T}
            - {rect: [4, 1, 4, 1], fill: cream, label: O}
            - {arc: [4, 2], r: 1.8, from: 15, to: 165, arrow: true, color: orange}
      - text: Now the right pile folds onto the left pile. Which letter ends up in the top layer?
        checkpoint:
          options:
            - {text: O, feedback: 'O would stay on top if the pile slid across. A fold turns the pile over.'}
            - {text: P, feedback: 'P does not move, so the right pile covers it.'}
            - {text: T, correct: true, feedback: 'The pile turns over, so its lowest layer becomes the highest.'}
      - text: T is on top, with O under it. P and S have not moved. The layers spell **TOPS**.
        figure:
          type: geometry
          altText: Four layers from the side. From top to bottom they are T, O, P and S.
          frame: [-2, 0, 6, 4]
          shapes:
            - *layerS
            - *layerP
            - {rect: [0, 2, 4, 1], fill: cream, label: O}
            - {rect: [0, 3, 4, 1], fill: cream, label: T}
  - gradeBand: 6-8
    stem: A 10-by-6-inch sheet is white on the front and shaded on the back. Ansel folds over two corners, as shown. He now sees three times as much white as shaded. How much of the table does the folded sheet cover?
    figure:
      type: geometry
      altText: A white sheet with its top left and bottom right corners folded in. The two flaps are shaded triangles that do not overlap.
      shapes:
        - &foldedSheet {polygon: [[0, 0], [7.17, 0], [10, 2.83], [10, 6], [4, 6], [0, 2]], fill: white}
        - &largeFlap {polygon: [[0, 2], [4, 2], [4, 6]], fill: shade}
        - &smallFlap {polygon: [[7.17, 0], [7.17, 2.83], [10, 2.83]], fill: shade}
    steps:
      - text: No flap is measured, but folding loses no paper. All $10 \times 6 = 60$ square inches are still there. Call the shaded area $s$, so the white area that shows is $3s$.
      - text: Which expression counts all of the paper?
        checkpoint:
          options:
            - {text: $3s + s$, feedback: That is only what you see. More paper is hidden under each flap.}
            - {text: $6s + 2s$, feedback: The white part is just one layer thick. Only the flaps double the paper.}
            - {text: $3s + 2s$, correct: true, feedback: 'The white part is one layer thick, and the shaded part is two.'}
      - text: So $5s = 60$ and $s = 12$. The flaps left empty corners with that same total area.
        figure:
          type: geometry
          altText: Dashed outlines show the two empty corners of the 10 by 6 sheet. Each is the mirror image of its flap.
          shapes:
            - {polygon: [[0, 2], [0, 6], [4, 6]], fill: cream, color: orange, dashed: true}
            - {polygon: [[7.17, 0], [10, 0], [10, 2.83]], fill: cream, color: orange, dashed: true}
            - *foldedSheet
            - *largeFlap
            - *smallFlap
            - {dimension: [[0, 0], [10, 0]], label: 10, side: s}
            - {dimension: [[10, 0], [10, 6]], label: 6, side: e}
      - text: The folded sheet covers $60 - 12 = 48$ square inches.
  - gradeBand: 6-8
    stem: Rosalind folds both ends of a paper band inward until they overlap. The flat loop is 13 cm long. She pins it through all three layers, then opens it. How far apart are the two outer pinholes?
    figure:
      type: geometry
      altText: Seen from the side, a band 13 cm long has both ends folded over it. A pin passes through the three layers where the ends overlap.
      shapes:
        - {line: [[7, 0.8], [0, 0.8], [0, 0], [13, 0], [13, 1.6], [3.5, 1.6]], color: purple, width: thick}
        - {line: [[5, 3], [5, -0.6]]}
        - {dots: [[5, 3]], color: orange}
        - {dimension: [[0, 0], [13, 0]], label: 13 cm, side: s, offset: 24}
    steps:
      - text: The pin's position is not given, so name it. In the bottom layer, say the hole is $a$ from the left crease and $b$ from the right one. Then $a + b = 13$.
        figure:
          type: geometry
          altText: The pin splits the bottom layer into a length a on the left and a length b on the right.
          shapes:
            - {line: [[7, 0.8], [0, 0.8], [0, 0], [13, 0], [13, 1.6], [3.5, 1.6]], color: purple, width: thick}
            - {line: [[5, 3], [5, -0.6]]}
            - {dots: [[5, 3]], color: orange}
            - {dimension: [[0, 0], [5, 0]], label: a, side: s, offset: 24, color: orange}
            - {dimension: [[5, 0], [13, 0]], label: b, side: s, offset: 24, color: blue}
      - text: Open the left flap. How far is its hole from the hole in the bottom layer?
        checkpoint:
          options:
            - {text: $2a$, correct: true, feedback: 'The crease is halfway between them, with $a$ on each side.'}
            - {text: $a$, feedback: That only reaches the crease. The twin hole is just as far beyond it.}
            - {text: $a + b$, feedback: That is the distance between the two creases. The left flap mirrors only $a$.}
      - text: In the same way, the hole in the right flap ends up $2b$ from the middle hole.
        figure:
          type: geometry
          altText: The open band has three holes and two creases. The gaps between them are a, a, b and b.
          shapes:
            - {rect: [-7, 0, 29.5, 4], fill: shade}
            - {line: [[0, 0], [0, 4]], dashed: true}
            - {line: [[13, 0], [13, 4]], dashed: true}
            - {circle: [-5, 2], r: 0.5, fill: white}
            - {circle: [5, 2], r: 0.5, fill: white}
            - {circle: [21, 2], r: 0.5, fill: white}
            - {dimension: [[0, 4], [13, 4]], label: 13 cm, side: n}
            - {dimension: [[-5, 0], [0, 0]], label: a, side: s, color: orange}
            - {dimension: [[0, 0], [5, 0]], label: a, side: s, color: orange}
            - {dimension: [[5, 0], [13, 0]], label: b, side: s, color: blue}
            - {dimension: [[13, 0], [21, 0]], label: b, side: s, color: blue}
      - text: Wherever the pin was, the outer holes are $2a + 2b$ apart. That is $2 \times 13 = 26$ cm.
