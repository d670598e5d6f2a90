body: |
  A **net** shows the flat sides, or **faces**, of a solid unfolded. Here the row of four wraps around to make the walls of a cube, and the other squares close the top and bottom. Matching pictures end up **opposite** each other.

  ### Why skipping one square works

  Each fold is a quarter turn, so two folds in a line make a half turn. That is why two squares in a straight line, with one square between them, are opposite.

  For a crooked net, call one square the front. Then name its neighbors one fold at a time.

  ### Think in three pairs

  A cube has 6 faces, 12 edges and 8 corners. Two faces share an edge unless they are opposite. Each corner touches **one face from each pair**. A band around the cube uses two pairs and misses the third.

  On a standard die, opposite faces add up to 7. So the four walls always add up to 14. Tipping a die twice the same way turns it upside down.

  ### Zip the outline

  The outer edges of a net join in pairs of equal length. Three faces meet at each corner of a box. So where three make an L, join the two edges inside its bend. Keep zipping from any corner that has all three faces.

  On a pyramid, neighboring flaps join, and all their tips meet at one point.

  ### Folds and cuts

  Each face after the first hangs on by one fold, so a net has **one fewer fold than faces**. Each remaining edge was cut, and shows twice on the outline. A box has 5 folds and $12 - 5 = 7$ cuts.

  A **prism**, with two matching $n$-sided ends, has $n + 2$ faces and $3n$ edges.
figure:
  type: panels
  altText: A net whose row of four shows circle, star, circle, star, with a heart above and a heart below. It folds into a cube with a heart on top, a star in front and a circle on the right.
  between: arrow
  panels:
    - type: net
      rows:
        - [., &heart {shape: heart, fill: red}]
        - [&circle {shape: circle, fill: blue}, &star {shape: star, fill: yellow}, *circle, *star]
        - [., ., *heart]
    - {type: dice, dice: [{top: *heart, front: *star, right: *circle}]}
recognitionCues:
  - A flat pattern is folded into a cube, a box or a pyramid.
  - Dice are rolled over an edge, stacked or glued.
  - The question is about faces that are opposite, or that meet at an edge or a corner.
  - A box is cut open along its edges, or taped shut.
commonMistakes:
  - Thinking that squares far apart on the net cannot touch. The two ends of a row of four do.
  - Putting two opposite faces at the same corner.
  - Counting every outer edge of a net as its own edge of the solid. They join in pairs.
examples:
  - gradeBand: 3-5
    stem: Remy is making a paper die. Its opposite faces must add up to 7. How many dots belong on the square with the question mark?
    figure:
      type: net
      altText: A net with three rows. The top row has 2 dots and 6 dots. Below the 6 is a square with 3 dots, followed by a question mark and a blank square. Another blank is below the question mark.
      rows:
        - [{pips: 2}, {pips: 6}]
        - [., {pips: 3}, '?', '']
        - [., ., '']
    steps:
      - text: No square is two steps from the question mark in a straight line, so fold one square at a time. Hold the question mark in front. Its neighbors become the left, the right and the bottom.
        figure:
          type: geometry
          altText: The three neighbors of the question mark are labeled left, right and bottom.
          shapes:
            - {rect: [0, 2, 1, 1], fill: light}
            - {rect: [1, 2, 1, 1], fill: light}
            - &leftFace {rect: [1, 1, 1, 1], fill: light, label: left}
            - &frontFace {rect: [2, 1, 1, 1], fill: yellow, label: '?'}
            - &rightFace {rect: [3, 1, 1, 1], fill: light, label: right}
            - &bottomFace {rect: [2, 0, 1, 1], fill: light, label: bottom}
            - &twoPips {dots: [[0.3, 2.3], [0.7, 2.7]]}
            - {dots: [[1.3, 2.25], [1.3, 2.5], [1.3, 2.75], [1.7, 2.25], [1.7, 2.5], [1.7, 2.75]]}
      - text: The 6 is joined to the upper edge of the left wall. Where does it go?
        checkpoint:
          options:
            - {text: On top, correct: true, feedback: A square above any wall folds down as the lid.}
            - {text: At the back, feedback: 'The back would be beside the left wall, not above it.'}
      - text: Only the back is still open, so the 2 goes there. It is opposite the question mark.
        figure:
          type: geometry
          altText: The square with 2 dots and the square with the question mark are highlighted as opposite faces.
          shapes:
            - {rect: [0, 2, 1, 1], fill: yellow}
            - {rect: [1, 2, 1, 1], fill: light, label: top}
            - *leftFace
            - *frontFace
            - *rightFace
            - *bottomFace
            - *twoPips
      - text: The square needs $7 - 2 = 5$ dots.
  - gradeBand: 3-5
    stem: Opposite faces of this die add up to 7. Lark tips it over to the right twice, then tips it toward herself once. How many dots are now on the top and the front together?
    figure:
      type: dice
      altText: A die with 1 on top, 2 in front and 3 on the right.
      dice: [{top: 1, front: 2, right: 3}]
      captions: [The 2 is in front]
    steps:
      - text: Follow opposite pairs instead of all six faces. While the die rolls to the right, its front and back only spin like wheels. The 2 stays in front, and the 5 stays at the back.
      - text: What is on top after the two tips to the right?
        checkpoint:
          options:
            - {text: '1', feedback: It takes four tips to bring the 1 back to the top.}
            - {text: '4', feedback: The 4 comes up after one tip. Tip it once more.}
            - {text: '6', correct: true, feedback: 'Two tips turn the die upside down, and 6 is opposite 1.'}
      - text: Tipping toward Lark brings the top down to the front, and the back up to the top.
        figure:
          type: dice
          altText: At the start, 1 is on top and 2 is in front. After two tips, 6 is on top and 2 is in front. After the third, 5 is on top and 6 is in front.
          dice: [{top: 1, front: 2, right: 3}, {top: 6, front: 2, right: 4}, {top: 5, front: 6, right: 4}]
          captions: [Start, 2 tips, 3 tips]
          columns: 3
      - text: The 5 is on top and the 6 is in front. Together they have $5 + 6 = 11$ dots.
  - gradeBand: 6-8
    stem: Sunniva folds this net into a cube and hangs it by a thread from corner $P$. What is the product of the numbers on the three faces that meet at the lowest corner?
    figure:
      type: geometry
      altText: A net with a row of 4, 7, 2 and 9. A 5 is above the 7, and a 3 is below the 9. P is the top right corner of the 9.
      points: &netPoints {P: [4, 2]}
      labels: {P: ne}
      shapes:
        - {rect: [0, 1, 1, 1], fill: light, label: 4}
        - &faceSeven {rect: [1, 1, 1, 1], fill: light, label: 7}
        - &faceTwo {rect: [2, 1, 1, 1], fill: light, label: 2}
        - {rect: [3, 1, 1, 1], fill: light, label: 9}
        - {rect: [1, 2, 1, 1], fill: light, label: 5}
        - &faceThree {rect: [3, 0, 1, 1], fill: light, label: 3}
        - {dots: [P]}
    steps:
      - text: The lowest corner is opposite $P$, so it touches the three faces that $P$ does not. The 4 is opposite the 2, the 7 is opposite the 9, and the 5 is opposite the 3.
      - text: Corner $P$ is on the 9. Which two other faces meet there?
        checkpoint:
          options:
            - {text: 2 and 5, feedback: They meet the 9 at its top left corner. $P$ is at its top right.}
            - {text: 4 and 5, correct: true, feedback: 'The row wraps around, so the 9 joins the 4. The 5 is the lid over all four walls.'}
            - {text: 4 and 7, feedback: 'The 7 is opposite the 9, so they share no corner.'}
      - text: Swap each face at $P$ for its opposite. The 9, 4 and 5 give 7, 2 and 3.
        figure:
          type: geometry
          altText: The 9, the 4 and the 5 are highlighted. Dots mark the three points of the net that join at P.
          points: *netPoints
          labels: {P: ne}
          shapes:
            - {rect: [0, 1, 1, 1], fill: cream, label: 4}
            - *faceSeven
            - *faceTwo
            - {rect: [3, 1, 1, 1], fill: cream, label: 9}
            - {rect: [1, 2, 1, 1], fill: cream, label: 5}
            - *faceThree
            - {line: [[0, 1], [0, 2]], color: orange, width: thick}
            - {line: [[4, 1], [4, 2]], color: orange, width: thick}
            - {arc: [1, 2], r: 1, from: 90, to: 180, dashed: true, color: orange}
            - {dots: [P, [0, 2], [1, 3]], color: orange}
      - text: The product at the lowest corner is $7 \times 2 \times 3 = 42$.
  - gradeBand: 6-8
    stem: Every edge of this tent-shaped gift box is 4 inches long. Mateo cuts along some edges and opens it into one flat piece. What is the perimeter of that piece?
    figure:
      type: solid
      altText: A closed prism with triangular ends. Its edges are 4 inches long.
      shape: prism
      size: [4, 4, 3.464]
      labels: {width: 4 in, depth: 4 in}
    steps:
      - text: You do not know which net he makes, so count edges instead of drawing. The box has 5 faces. It has 3 edges at each end and 3 between the ends, 9 in all.
      - text: How many of the 9 edges stay uncut, as folds?
        checkpoint:
          options:
            - {text: '4', correct: true, feedback: Each face after the first hangs on by one fold.}
            - {text: '5', feedback: 'The first face needs no fold. Five folds would close a loop, and the box could not lie flat.'}
      - text: So he cuts $9 - 4 = 5$ edges. How much does each cut add to the outline?
        checkpoint:
          options:
            - {text: 4 inches, feedback: 'An edge belongs to two faces. Once it is cut, both have a free side.'}
            - {text: 8 inches, correct: true, feedback: Each cut edge shows twice on the outline.}
      - text: Every net of this box has a perimeter of $5 \times 8 = 40$ inches.
        figure:
          type: geometry
          altText: One net of the box, with three squares in a row and two triangles. It has 4 dashed folds and 10 outer edges.
          shapes:
            - {polygon: [[0, 0], [8, 0], [10, -3.464], [12, 0], [12, 4], [8, 4], [6, 7.464], [4, 4], [0, 4]], fill: cream, color: orange, width: thick}
            - {line: [[4, 0], [4, 4], [8, 4], [8, 0], [12, 0]], dashed: true}
            - {dots: [[0, 0], [4, 0], [8, 0], [10, -3.464], [12, 0], [12, 4], [8, 4], [6, 7.464], [4, 4], [0, 4]]}
            - {length: [[0, 0], [0, 4]], label: 4, side: w}
  - gradeBand: 6-8
    stem: This star is a square with 10-cm sides and four identical flaps. It measures 36 cm from tip to opposite tip. How tall is the pyramid that it folds into?
    figure:
      type: geometry
      altText: A square with sides of 10 and a triangular flap on each side. Opposite tips are 36 apart.
      shapes:
        - {polygon: [[-18, 0], [-5, -5], [0, -18], [5, -5], [18, 0], [5, 5], [0, 18], [-5, 5]], fill: light}
        - {rect: [-5, -5, 10, 10], fill: shade}
        - {length: [[-5, -5], [5, -5]], label: 10, side: n}
        - {dimension: [[-18, -18], [18, -18]], label: 36, side: s}
    steps:
      - text: Lengths on a face survive the folding, so measure a flap first. Tip to tip crosses two flaps and the square. Each flap is $(36 - 10) \div 2 = 13$ cm from base to tip.
      - text: The flaps lean in until their tips meet above the center. Slice the pyramid through two opposite flaps to see a flat triangle.
        figure:
          type: geometry
          altText: A triangle with a base of 10 and two slanted sides of 13. Its height h is dashed.
          points: {a: [-5, 0], b: [5, 0], c: [0, 12], o: [0, 0]}
          shapes:
            - {polygon: a b c, fill: cream}
            - {line: o c, dashed: true, color: orange, label: h, side: e}
            - {right: c o b}
            - {length: a c, label: 13}
            - {length: b c, label: 13}
            - {dimension: a b, label: 10, side: s}
      - text: In a right triangle, the squares of the two short sides add up to the square of the long side. Which equation gives the height $h$?
        checkpoint:
          options:
            - {text: $h^2 + 10^2 = 13^2$, feedback: 'The tip is above the center, only halfway across the base.'}
            - {text: $5^2 + 13^2 = h^2$, feedback: The leaning flap is the long side. The pyramid is shorter than its flap.}
            - {text: $h^2 + 5^2 = 13^2$, correct: true, feedback: The flap leans over half of the base.}
      - text: So $h^2 = 169 - 25 = 144$, and the pyramid is **12 cm** tall.
