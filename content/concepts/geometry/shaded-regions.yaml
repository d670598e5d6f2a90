body: |
  When a shaded shape is hard to measure, measure what is **not** shaded. This tilted square sits in a 5 by 5 box. Take away the four easy corners, and $25 - 12 = 13$ is left.

  ### Why subtracting works

  Every bit of the box is either shaded or not, so the two areas add up to the whole. Each corner around the tilted square is half of a 2 by 3 rectangle, so its area is 3. Any triangle's area is half of its base times its height.

  ### Move the pieces

  A piece keeps its area when you slide, turn or flip it. Fit a **bump** into a matching **dent**, and a curvy shape may become a rectangle. Or cut the whole picture into equal pieces and count the shaded ones.

  If one piece cannot be measured, pair it with the opposite piece. Their total is often easy.

  ### Overlaps count twice

  Two stickers with areas 10 and 8 cover only 15 together. Adding them counts the **overlap** twice, so the overlap is $10 + 8 - 15 = 3$.

  The parts that stick out are 7 and 5. They differ by 2, just as the stickers do, because both lost the same piece.

  ### Curved pieces

  A circle of radius $r$ has area $\pi r^2$. A **sector**, or slice, takes its angle's share of $360^\circ$, and sectors with the same radius join into a bigger one. When a straight cut splits a circle, the smaller piece is a **cap**: a sector minus a triangle.
figure:
  type: panels
  altText: A box of area 25, minus four corner triangles of area 3 each, equals a tilted square of area 13.
  between: ['−', '=']
  panels:
    - type: geometry
      caption: Box
      shapes:
        - {rect: [0, 0, 5, 5], fill: light, label: 25}
    - type: geometry
      caption: Corners
      shapes:
        - {rect: [0, 0, 5, 5], fill: cream}
        - {polygon: [[2, 0], [5, 2], [3, 5], [0, 3]], fill: white}
        - {text: 3, at: [0.6, 0.8], size: small}
        - {text: 3, at: [4.3, 0.65], size: small}
        - {text: 3, at: [4.4, 4.2], size: small}
        - {text: 3, at: [0.7, 4.35], size: small}
    - type: geometry
      caption: Shaded
      shapes:
        - {polygon: [[2, 0], [5, 2], [3, 5], [0, 3]], fill: shade, label: 13}
widget:
  type: geoboard
  mode: box
  columns: 6
  rows: 4
  points: [[0, 4], [6, 3], [2, 0]]
  adjustable: [B, C]
  challenge:
    prompt: Make the purple triangle cover exactly one third of the box.
    success: The yellow corners cover 16, so $24 - 16 = 8$ is left. You never had to measure a slanted side.
    area: 8
recognitionCues:
  - An awkward shaded shape sits inside a simple one, and the white parts are easy.
  - A bump in one place has the same shape as a dent or a hole in another.
  - Shapes overlap, or a strip is folded over itself.
  - The question asks how much larger one region is than another.
commonMistakes:
  - Finding the white area and stopping there.
  - Subtracting a white overlap only once. It is missing from both shapes.
  - Moving a piece into a gap that only looks the same size.
examples:
  - gradeBand: 3-5
    stem: A gift tag has a half circle added at one end and a matching half circle cut from the other. Its square hole has sides of 2 cm. What is the shaded area?
    figure:
      type: geometry
      altText: A tag 6 cm tall with a round dent on the left, a round bump on the right and a square hole. Its straight top edge is 11 cm, and its full length is 14 cm.
      points: &tagPoints {a: [0, 0], b: [11, 0], c: [11, 6], d: [0, 6], p: [0, 3], q: [11, 3]}
      shapes:
        - {region: [a, b, {arc: q, to: c}, d, {arc: p, to: a, clockwise: true}], fill: shade}
        - {rect: [8, 2, 2, 2], fill: white}
        - {dimension: d c, label: 11 cm, side: n}
        - {dimension: [a, [14, 0]], label: 14 cm, side: s}
        - {dimension: a d, label: 6 cm, side: w}
    steps:
      - text: The bump and the dent match, so you do not need the area of either. Cut off the bump and slide it into the dent.
        figure:
          type: geometry
          altText: The bump has moved into the dent, making a rectangle with a square hole.
          points: *tagPoints
          shapes:
            - {polygon: a b c d, fill: shade}
            - {region: [a, {arc: p, to: d}], fill: cream, color: orange}
            - {arc: q, r: 3, from: -90, to: 90, dashed: true, color: orange}
            - {rect: [8, 2, 2, 2], fill: white}
            - {line: [[12, 4.7], [1, 4.7]], arrow: true, color: orange}
            - {dimension: d c, label: 11 cm, side: n}
            - {dimension: [a, [14, 0]], label: 14 cm, side: s}
            - {dimension: a d, label: 6 cm, side: w}
      - text: What size is the rectangle that you get?
        checkpoint:
          options:
            - {text: 8 by 6, feedback: 'The dent is filled now, so that end counts too.'}
            - {text: 11 by 6, correct: true, feedback: It is as long as the straight top edge.}
            - {text: 14 by 6, feedback: 'The 14 cm included the bump, and the bump has moved.'}
      - text: The rectangle covers $11 \times 6 = 66$, and the hole takes away $2 \times 2 = 4$.
      - text: The shaded area is $66 - 4 = 62$ square centimeters.
  - gradeBand: 3-5
    stem: A team logo is a square of area 36 and a triangle of area 32. It is white where they overlap. The two shaded parts have a total area of 52. What is the area of the white part?
    figure:
      type: geometry
      altText: The tip of a triangle overlaps a square. The overlap is white, and the rest of both shapes is shaded.
      shapes:
        - {rect: [0, 0, 6, 6], fill: shade}
        - {polygon: [[2, 3], [10, -1], [10, 7]], fill: shade}
        - {polygon: [[2, 3], [6, 1], [6, 5]], fill: white, label: '?'}
    steps:
      - text: Compare the logo with two shapes that do not overlap. Those would have $36 + 32 = 68$ shaded, so $68 - 52 = 16$ has gone missing.
      - text: Where did the missing 16 come from?
        checkpoint:
          options:
            - {text: All from the square, feedback: The white part is also the tip of the triangle.}
            - {text: All from the triangle, feedback: The white part also makes a notch in the square.}
            - {text: Half from each shape, correct: true, feedback: Both shapes lose the same white piece.}
      - text: The white part is missing twice, so its area is $16 \div 2 = 8$.
        figure:
          type: geometry
          altText: The shapes pulled apart. The square has 28 shaded and the triangle has 24. Each also has a piece of area 8.
          shapes:
            - {rect: [0, 0, 6, 6], fill: shade}
            - {polygon: [[2, 3], [6, 1], [6, 5]], fill: cream, color: orange, label: 8}
            - {polygon: [[11, 1], [15, -1], [15, 7], [11, 5]], fill: shade, label: 24}
            - {polygon: [[7, 3], [11, 1], [11, 5]], fill: cream, color: orange, label: 8}
            - {text: 28, at: [1.7, 4.6]}
  - gradeBand: 6-8
    stem: The hourglass on this 14-inch by 9-inch banner has a level waist 4 inches wide. The waist is not centered. What is the area of the hourglass?
    figure:
      type: geometry
      altText: A 14 by 9 rectangle. White triangles on its left and right sides leave a shaded hourglass whose waist is 4 wide.
      points: &bannerPoints {a: [0, 0], b: [14, 0], c: [14, 9], d: [0, 9], p: [4, 3.5], q: [8, 3.5]}
      shapes:
        - {polygon: a b c d, fill: white}
        - {polygon: a b q c d p, fill: shade}
        - {line: p q, dashed: true, label: 4, side: n}
        - {length: a b, label: 14, side: s}
        - {length: a d, label: 9, side: w}
    steps:
      - text: The white parts are simpler than the hourglass. They are triangles, and each has a 9-inch side of the banner as its base.
        figure:
          type: geometry
          altText: The heights of the two side triangles are drawn. With the waist, they make one line across the banner.
          points: *bannerPoints
          shapes:
            - {polygon: a b c d, fill: white}
            - {polygon: a b q c d p, fill: shade}
            - {line: p q, dashed: true, label: 4, side: n}
            - {line: [[0, 3.5], p], color: orange, width: thick}
            - {line: [q, [14, 3.5]], color: orange, width: thick}
            - {length: a b, label: 14, side: s}
            - {length: a d, label: 9, side: w}
      - text: Neither height is known, so pair them up. What is the sum of the two heights?
        checkpoint:
          options:
            - {text: 10 inches, correct: true, feedback: 'They cross the whole banner except the waist: $14 - 4 = 10$.'}
            - {text: 14 inches, feedback: The tips do not meet. The waist lies between them.}
      - text: Together the white triangles cover $\frac{1}{2} \times 9 \times 10 = 45$, wherever the waist is.
      - text: The banner covers $14 \times 9 = 126$, so the hourglass covers $126 - 45 = 81$ square inches.
  - gradeBand: 6-8
    stem: A log's end is a circle of radius 6 inches. A sawmill makes two straight cuts, and each removes a quarter of the bark. What is the area of the shaded end that remains?
    figure:
      type: geometry
      altText: A circle of radius 6 with a cap cut from the top and another from the bottom. The band between them is shaded.
      points: &logPoints {o: [0, 0], a: {polar: [6, 45]}, b: {polar: [6, 135]}, c: {polar: [6, 225]}, d: {polar: [6, 315]}}
      shapes:
        - {circle: o, r: 6, fill: white, dashed: true}
        - &sawnLog {region: [a, b, {arc: o, to: c}, d, {arc: o, to: a}], fill: shade}
        - {line: o a, label: 6, side: se}
        - {dots: [o]}
    steps:
      - text: The shaded part is the circle minus two caps. To measure a cap, draw radii to its ends. They enclose a quarter of the circle, so they meet at a right angle.
        figure:
          type: geometry
          altText: Two radii at a right angle make a sector, which holds the top cap and a right triangle.
          points: *logPoints
          shapes:
            - {circle: o, r: 6, fill: white, dashed: true}
            - *sawnLog
            - {region: [a, {arc: o, to: b}], fill: cream, label: cap}
            - {sector: o, r: 6, from: 45, to: 135, fill: none, color: orange, width: thick}
            - {right: a o b}
            - {length: o a, label: 6, side: se}
            - {length: o b, label: 6, side: sw}
      - text: The circle has area $36\pi$, so this sector has area $9\pi$. What is the area of one cap?
        checkpoint:
          options:
            - {text: $9\pi$, feedback: 'That is the whole sector, but its triangle stays on the log.'}
            - {text: $9\pi - 18$, correct: true, feedback: 'The triangle is $\frac{1}{2} \times 6 \times 6 = 18$.'}
            - {text: $9\pi - 36$, feedback: The triangle is only half of a 6 by 6 square.}
      - text: Two caps make $18\pi - 36$. Taking that from $36\pi$ leaves $18\pi + 36$ square inches.
