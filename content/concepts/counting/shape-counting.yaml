body: |
  This triangle has 3 slices but holds more than 3 triangles, because neighboring slices join into bigger ones. Count **one size at a time**, and you find $3 + 2 + 1 = 6$.

  ### Why sizes help

  Every shape has exactly one size, so it cannot turn up in two of your counts. And it is much easier to hunt for one outline than for all of them at once.

  **Slide** that outline across the picture, one step at a time. Then try it sideways and upside down. If the picture has a mirror line, check the mirror image of each shape you find.

  ### What counts as a shape?

  You must be able to trace its whole outline. Lines running through its inside do no harm, and shapes may overlap. The part that two shapes share can be a new shape.

  ### Choose the sides instead

  In a row of boxes, any two upright lines make one rectangle. Five lines give $4 + 3 + 2 + 1 = 10$ pairs. For a taller rectangle, use only the lines that run its full height.

  If a rectangle must hold a mark, pick one line on each side of the mark and multiply the choices.

  ### Tangled pictures

  When sizes are hard to tell apart, sort another way. Pick one point. Count the shapes with a corner there, and then the rest. Or group shapes by the smallest frame that fits around them. Each shape must land in **exactly one** group.

  If the shapes must also follow a rule, first work out which sizes can pass. Search only for those.
figure:
  type: panels
  altText: Six copies of a triangle cut into three slices. Three copies shade one slice, two shade two slices, and one shades all three.
  panels:
    - type: geometry
      caption: 1 slice
      points: &slicePoints {t: [1.5, 2.6], a: [0, 0], b: [1, 0], c: [2, 0], d: [3, 0]}
      shapes: [{polygon: t a b, fill: shade}, &sliceOutline {polygon: t a d, fill: none}, &sliceCuts {line: b t c, width: thin}]
    - {type: geometry, caption: 1 slice, points: *slicePoints, shapes: [{polygon: t b c, fill: shade}, *sliceOutline, *sliceCuts]}
    - {type: geometry, caption: 1 slice, points: *slicePoints, shapes: [{polygon: t c d, fill: shade}, *sliceOutline, *sliceCuts]}
    - {type: geometry, caption: 2 slices, points: *slicePoints, shapes: [{polygon: t a c, fill: yellow}, *sliceOutline, *sliceCuts]}
    - {type: geometry, caption: 2 slices, points: *slicePoints, shapes: [{polygon: t b d, fill: yellow}, *sliceOutline, *sliceCuts]}
    - {type: geometry, caption: 3 slices, points: *slicePoints, shapes: [{polygon: t a d, fill: teal}, *sliceCuts]}
recognitionCues:
  - The question says “of any size” or “big and small.”
  - You must trace triangles, squares or rectangles along the lines of a drawing.
  - Only shapes with a certain mark, color or perimeter count.
commonMistakes:
  - Counting the smallest pieces and the whole, but not the sizes in between.
  - Sliding by a whole shape instead of one step, which skips the overlapping ones.
  - Missing shapes that lie sideways or upside down.
  - Leaving out squares when counting rectangles.
beginnerBody: |
  Small shapes can join to make a big one. So count **one size at a time**.

  First find the small triangles. There are 2. Together they make 1 big triangle.

  $$2 + 1 = 3$$

  Trace each shape with your finger. It is fine if a line runs through the middle.
beginnerFigure:
  type: panels
  altText: Three copies of a triangle split in two. The left half is shaded, then the right half, then the whole triangle.
  panels:
    - type: geometry
      caption: Small
      points: &halfPoints {t: [1, 2], a: [0, 0], b: [1, 0], c: [2, 0]}
      shapes: [{polygon: t a b, fill: shade}, {polygon: t b c, fill: white}]
    - {type: geometry, caption: Small, points: *halfPoints, shapes: [{polygon: t a b, fill: white}, {polygon: t b c, fill: shade}]}
    - {type: geometry, caption: Big, points: *halfPoints, shapes: [{polygon: t a c, fill: yellow}, {line: t b, width: thin}]}
beginnerRecognitionCues:
  - The question says “big and small.”
  - Shapes in the picture touch or cross.
beginnerCommonMistakes:
  - Do not stop after the small shapes.
  - Look where shapes cross. A new shape may hide there.
  - A shape with a missing side does not count.
examples:
  - gradeBand: 1-2
    stem: Pia draws this fish. How many triangles can you find, big and small?
    figure:
      type: geometry
      altText: A fish made of straight lines, with a head, a body split into a top and a bottom part, and a tail.
      points: &fishPoints {nose: [0, 0], top: [1.8, 1.6], mid: [1.8, 0], low: [1.8, -1.6], rear: [5, 0], u: [6.4, 1.1], v: [6.4, -1.1]}
      shapes:
        - {polygon: nose top low, fill: light}
        - {polygon: top mid rear, fill: light}
        - {polygon: low mid rear, fill: light}
        - {polygon: rear u v, fill: light}
        - &fishEye {dots: [[1.2, 0.6]]}
    steps:
      - text: Start with triangles that are just one part. There are 4.
        figure:
          type: geometry
          altText: The head is part 1, the two body parts are 2 and 3, and the tail is 4.
          points: *fishPoints
          shapes:
            - {polygon: nose top low, fill: light, label: 1}
            - {polygon: top mid rear, fill: light, label: 2}
            - {polygon: low mid rear, fill: light, label: 3}
            - {polygon: rear u v, fill: light, label: 4}
            - *fishEye
      - text: Which two parts join to make a bigger triangle?
        checkpoint:
          options:
            - {text: 1 and 2, feedback: Trace around them. That shape has more than 3 sides.}
            - {text: 2 and 3, correct: true, feedback: Together they have just 3 straight sides.}
            - {text: 3 and 4, feedback: Those two only touch at a tip.}
      - text: No other parts join into a triangle. The fish has $4 + 1 = 5$ triangles.
        figure:
          type: geometry
          altText: The two body parts are outlined as one big triangle.
          points: *fishPoints
          shapes:
            - {polygon: nose top low, fill: light}
            - {polygon: rear u v, fill: light}
            - {polygon: top low rear, fill: cream, color: orange, width: thick}
            - {line: mid rear, width: thin, color: gray}
            - *fishEye
  - gradeBand: 1-2
    stem: Eli draws a hopping game with chalk. How many squares are in it? Count all sizes.
    figure:
      type: grid
      altText: Three rows of small squares. The top row has two on the left, the middle row has three, and the bottom row has two on the right.
      rows: ['.._', '...', '_..']
    steps:
      - text: Count the small squares first. Go row by row. There are $2 + 3 + 2 = 7$.
      - text: Four small squares can make a big one, like this. How many squares of this size are there in all?
        figure:
          type: grid
          altText: The four squares at the top left are shaded as one big square.
          rows: ['##_', '##.', '_..']
        checkpoint:
          options:
            - {text: '1', feedback: Look at the bottom right. Big squares can share a small one.}
            - {text: '2', correct: true, feedback: They share the middle square.}
            - {text: '4', feedback: Two corners are missing. A big square does not fit there.}
      - text: No bigger square fits. There are $7 + 2 = 9$ squares.
        figure:
          type: panels
          altText: One big square is shaded at the top left, and the other at the bottom right.
          panels:
            - {type: grid, rows: ['##_', '##.', '_..']}
            - {type: grid, rows: ['.._', '.##', '_##']}
  - gradeBand: 3-5
    stem: Wren designs this flag for her hiking club. How many triangles of any size can be traced along its lines?
    figure:
      type: geometry
      altText: A rectangular flag. Lines join the middle of its top to both bottom corners, and a diagonal runs from the bottom left to the top right.
      points: &flagPoints {a: [0, 0], b: [7, 0], c: [7, 4], d: [0, 4], m: [3.5, 4], p: {intersect: a c b m}}
      shapes:
        - {polygon: a b c d, fill: light}
        - &flagLines {line: c a m b}
    steps:
      - text: Sort the triangles by how many pieces they use. Number the pieces. All 5 are triangles.
        figure:
          type: geometry
          altText: Piece 1 is at the top left. Pieces 2, 3, 4 and 5 go clockwise around the point where two lines cross, with 2 next to 1.
          points: *flagPoints
          shapes:
            - {polygon: a m d, fill: light, label: 1}
            - {polygon: a p m, fill: light, label: 2}
            - {polygon: m p c, fill: light, label: 3}
            - {polygon: p b c, fill: light, label: 4}
            - {polygon: a b p, fill: light, label: 5}
      - text: Now try each pair of pieces that share a side. How many pairs make a triangle?
        checkpoint:
          options:
            - {text: '2', feedback: 'Triangles may overlap. Piece 2 makes one with piece 3 and another with piece 5.'}
            - {text: '4', correct: true, feedback: Every pair of neighbors works except 1 and 2.}
            - {text: '5', feedback: Trace around pieces 1 and 2. That shape has four sides.}
      - text: Here are those 4. With three pieces, only 1, 2 and 3 make a triangle. No triangle uses more pieces.
        figure:
          type: panels
          altText: Five copies of the flag. Four shade a triangle of two pieces, and the last shades the triangle of three pieces.
          panels:
            - {type: geometry, caption: 2 and 3, points: *flagPoints, shapes: [{polygon: a c m, fill: shade}, &flagOutline {polygon: a b c d, fill: none}, *flagLines]}
            - {type: geometry, caption: 3 and 4, points: *flagPoints, shapes: [{polygon: m b c, fill: shade}, *flagOutline, *flagLines]}
            - {type: geometry, caption: 4 and 5, points: *flagPoints, shapes: [{polygon: a b c, fill: shade}, *flagOutline, *flagLines]}
            - {type: geometry, caption: 5 and 2, points: *flagPoints, shapes: [{polygon: a b m, fill: shade}, *flagOutline, *flagLines]}
            - {type: geometry, caption: '1, 2 and 3', points: *flagPoints, shapes: [{polygon: a c d, fill: yellow}, *flagOutline, *flagLines]}
      - text: The flag has $5 + 4 + 1 = 10$ triangles.
  - gradeBand: 3-5
    stem: A cat naps in one cubby of this shelf. How many rectangles along the lines of the shelf have the cat inside? Squares count as rectangles.
    figure:
      type: grid
      altText: A shelf with 2 rows of 5 cubbies. A cat is in the second cubby of the bottom row.
      rows: ['.....', '.c...']
      legend: {c: cat-face}
    steps:
      - text: Sort by height, starting with rectangles one cubby tall. Each needs a left side and a right side. There are 2 lines to the left of the cat and 4 to the right.
        figure:
          type: grid
          altText: In the bottom row, two upright lines are marked to the left of the cat and four to the right.
          rows: ['.....', '.c...']
          legend: {c: cat-face}
          gridLines: light
          lines:
            - {through: [[1, 0], [2, 0]], color: blue}
            - {through: [[1, 1], [2, 1]], color: blue}
            - {through: [[1, 2], [2, 2]], color: orange}
            - {through: [[1, 3], [2, 3]], color: orange}
            - {through: [[1, 4], [2, 4]], color: orange}
            - {through: [[1, 5], [2, 5]], color: orange}
      - text: How many rectangles one cubby tall hold the cat?
        checkpoint:
          options:
            - {text: '5', feedback: 'There are 5 widths, but most widths fit around the cat in two ways.'}
            - {text: '6', feedback: That adds the lines. Each left side can go with all 4 right sides.}
            - {text: '8', correct: true, feedback: 'Any left side goes with any right side, and $2 \times 4 = 8$.'}
      - text: Now try two cubbies tall. All six upright lines run the full height, so the same choices give 8 more.
        figure:
          type: grid
          altText: One rectangle, two cubbies tall and three wide, is shaded around the cat.
          rows: ['.yyy.', '.cyy.']
          legend: {c: {object: cat-face, fill: cream}, y: cream}
          gridLines: light
          lines:
            - {through: [[0, 1], [2, 1]], color: blue}
            - {through: [[0, 4], [2, 4]], color: orange}
      - text: The cat is inside $8 + 8 = 16$ rectangles.
  - gradeBand: 6-8
    stem: A climbing frame has four poles that meet at $T$, a floor, and a ramp that starts at $A$. How many triangles of all sizes are in this drawing of it?
    figure:
      type: geometry
      altText: Four poles run from T down to a floor. A ramp runs from A, the foot of the left pole, to the middle of the right pole.
      points: &framePoints {T: [4, 6], A: [0, 0], b: [3, 0], c: [5.5, 0], d: [8, 0], e: [6, 3], p: {intersect: A e T b}, q: {intersect: A e T c}}
      shapes:
        - &frameOutline {polygon: T A d, fill: none}
        - &framePoles {line: b T c}
        - &frameRamp {line: A e}
    steps:
      - text: The pieces are all different, so sorting by size is awkward. Sort the triangles by whether they have a corner at $T$.
      - text: A triangle with a corner at $T$ uses two of the four poles. There are $3 + 2 + 1 = 6$ pairs. Either the ramp or the floor closes it, giving $6 \times 2 = 12$.
        figure:
          type: geometry
          altText: One pair of poles is highlighted. The ramp closes a small triangle between them, and the floor closes a large one.
          points: *framePoints
          shapes:
            - {polygon: T b d, fill: cream}
            - {polygon: T p e, fill: yellow}
            - *frameOutline
            - *framePoles
            - *frameRamp
            - {line: b T d, color: orange, width: thick}
      - text: Any other triangle uses just one pole, so its other sides are the ramp and the floor. How many of these are there?
        checkpoint:
          options:
            - {text: '1', feedback: 'Only one is a single piece, but poles may run through a triangle.'}
            - {text: '3', correct: true, feedback: Every pole except the one through $A$ closes a triangle.}
            - {text: '4', feedback: 'The left pole meets the ramp and the floor at the same point, so it closes nothing.'}
      - text: The drawing has $12 + 3 = 15$ triangles.
        figure:
          type: geometry
          altText: The wedge between the ramp and the floor is shaded, and the three poles that close it are highlighted.
          points: *framePoints
          shapes:
            - {polygon: A d e, fill: cream}
            - *frameOutline
            - *framePoles
            - {line: b p, color: orange, width: thick}
            - {line: c q, color: orange, width: thick}
            - {line: d e, color: orange, width: thick}
  - gradeBand: 6-8
    stem: A quilt patch is sewn from nine equilateral triangles. How many trapezoids can be traced along its seams and edges? A trapezoid has exactly one pair of parallel sides.
    figure:
      type: geometry
      altText: A large equilateral triangle divided into nine small ones, in rows of 1, 3 and 5.
      points: &quiltPoints {t: [3, 5.196], a: [2, 3.464], b: [4, 3.464], c: [1, 1.732], m: [3, 1.732], d: [5, 1.732], e: [0, 0], f: [2, 0], g: [4, 0], h: [6, 0]}
      shapes:
        - {polygon: t e h, fill: light}
        - &quiltSeams {line: a b f c d g a, width: thin}
    steps:
      - text: The parallel sides can run in three directions. The patch looks the same after a third of a turn, so count the trapezoids whose parallel sides are level, and triple the result.
      - text: Start with those that are wider at the bottom, and sort by the lengths of the parallel sides. The smallest fits in 3 places, and the other two fit once each.
        figure:
          type: panels
          altText: Three sizes of trapezoid in the patch, with parallel sides 1 and 2, 2 and 3, and 1 and 3.
          panels:
            - {type: geometry, caption: 1 and 2, points: *quiltPoints, shapes: [{polygon: a b d c, fill: shade}, &quiltOutline {polygon: t e h, fill: none}, *quiltSeams]}
            - {type: geometry, caption: 2 and 3, points: *quiltPoints, shapes: [{polygon: c d h e, fill: shade}, *quiltOutline, *quiltSeams]}
            - {type: geometry, caption: 1 and 3, points: *quiltPoints, shapes: [{polygon: a b h e, fill: shade}, *quiltOutline, *quiltSeams]}
      - text: Now turn the outline upside down. How many level trapezoids are wider at the top?
        checkpoint:
          options:
            - {text: Just one, correct: true, feedback: It is the middle three triangles of the bottom row.}
            - {text: Five again, feedback: 'The patch does not look the same upside down, so the two counts need not match.'}
            - {text: None, feedback: Look at the bottom row without its two end triangles.}
      - text: Each direction has $3 + 1 + 1 + 1 = 6$, so the patch holds $3 \times 6 = 18$ trapezoids.
        figure:
          type: geometry
          altText: The upside-down trapezoid in the middle of the bottom row is highlighted.
          points: *quiltPoints
          shapes:
            - {polygon: c d g f, fill: cream}
            - *quiltOutline
            - *quiltSeams
            - {polygon: c d g f, fill: none, color: orange, width: thick}
