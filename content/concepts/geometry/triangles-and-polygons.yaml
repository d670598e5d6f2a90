body: |
  The angles of a triangle total $180^\circ$. Two equal sides force two equal angles, and two sides that are too short cannot meet at all. Any **polygon**, a flat shape with straight sides, splits into triangles, so triangle facts help there too.

  ### Equal sides, equal angles

  An **isosceles** triangle has two equal sides. Fold one onto the other, and the two **base angles** match. With $40^\circ$ at the tip, each is $(180 - 40) \div 2 = 70$ degrees.

  If any of its angles is $60^\circ$, all three are, and it is **equilateral**: all its sides match. To uncover such triangles, draw a diagonal, draw two radii of a circle, or extend sides until they meet.

  ### Will it close?

  A straight path is shorter than a detour. So **the two shorter sides must add up to more than the longest**. This is the **triangle inequality**. Sticks of 2, 3 and 6 fail, since $2 + 3 < 6$. In any polygon, the longest side is shorter than the others put together.

  ### Why each side adds 180 degrees

  Diagonals from one corner cut a quadrilateral into 2 triangles and a pentagon into 3. With $n$ sides, the **interior angles**, inside its corners, total $(n - 2) \times 180^\circ$.

  A **regular** polygon has equal sides and equal angles, so a regular pentagon has $540 \div 5 = 108$ degrees at each corner.

  ### One lap, one full turn

  Walk around a **convex** polygon, one with no dents. At each corner you turn by the **exterior angle**, which is $180^\circ$ minus the interior angle. These turns always total $360^\circ$. If every corner is $135^\circ$, every turn is $45^\circ$, so there are $360 \div 45 = 8$ sides.
figure:
  type: panels
  altText: On the left, a triangle with two equal sides has angles of 40, 70 and 70 degrees. On the right, sticks of 2 and 3 cannot meet above a stick of 6.
  panels:
    - type: geometry
      caption: Equal angles
      points: {a: [0, 0], b: [6, 0], c: [3, 8.242]}
      shapes:
        - {polygon: a b c, fill: light}
        - {ticks: a c b c}
        - {angle: b a c, label: 70°}
        - {angle: a b c, label: 70°}
        - {angle: a c b, label: 40°, fill: yellow}
    - type: geometry
      caption: Too short
      points: {a: [0, 0], b: [6, 0], c: {polar: [2, 45]}, d: {polar: [3, 140], from: b}}
      shapes:
        - {arc: a, r: 2, from: 0, to: 45, dashed: true, width: thin, color: gray}
        - {arc: b, r: 3, from: 140, to: 180, dashed: true, width: thin, color: gray}
        - {line: a b, width: thick, label: 6, side: s}
        - {line: a c, width: thick, color: orange, label: 2, side: nw}
        - {line: b d, width: thick, color: orange, label: 3, side: ne}
widget:
  type: angles
  mode: polygon
  sides: 4
  challenge:
    prompt: Add sides until each corner is $140^\circ$. Watch what each new side does to the total.
    success: Each new side adds one triangle. Nine sides make 7 triangles, and $7 \times 180 \div 9 = 140$.
    cornerAngle: 140
recognitionCues:
  - Equal sticks, tick marks, radii or regular shapes that share a side point to an isosceles triangle.
  - The problem asks which lengths are possible for a triangle.
  - You know a polygon's angles and need its number of sides.
commonMistakes:
  - Trying only one case when the problem does not say which two sides or angles are equal.
  - Accepting sides such as 3, 4 and 7. They lie flat and make no triangle.
  - Dividing 360 by the interior angle to count sides. Divide by the exterior angle.
examples:
  - gradeBand: 3-5
    stem: Kofi bends a whole 26-cm pipe cleaner into a triangle with two equal sides. One of the three sides is 6 cm long. How long are the other two?
    steps:
      - text: We are not told whether 6 is one of the equal sides, so try both ways. If it is, the third side is $26 - 6 - 6 = 14$ cm.
      - text: Can sides of 6, 6 and 14 make a triangle?
        checkpoint:
          options:
            - {text: They can, feedback: 'They do add up to 26, but the short sides reach only $6 + 6 = 12$ cm of the 14.'}
            - {text: They cannot, correct: true, feedback: 'The short sides cannot meet, since $6 + 6 < 14$.'}
      - text: So 6 is the side that is different. The equal sides share the other $26 - 6 = 20$ cm, which is 10 cm each.
        figure:
          type: panels
          altText: Two sides of 6 leave a gap above a side of 14. Two sides of 10 meet above a side of 6.
          panels:
            - type: geometry
              caption: A gap
              points: {a: [0, 0], b: [14, 0], c: {polar: [6, 20]}, d: {polar: [6, 160], from: b}}
              shapes:
                - {line: c a b d}
                - {length: a b, label: 14, side: s}
                - {length: a c, label: 6, side: n}
                - {length: b d, label: 6, side: n}
            - type: geometry
              caption: A triangle
              points: {a: [0, 0], b: [6, 0], c: [3, 9.539]}
              shapes:
                - {polygon: a b c, fill: cream, color: orange}
                - {length: a b, label: 6}
                - {length: a c, label: 10}
                - {length: b c, label: 10}
      - text: This triangle closes, since $6 + 10 > 10$. The other two sides are both **10 cm**.
  - gradeBand: 3-5
    stem: Two patches for a soccer ball, a regular pentagon and a regular hexagon, lie flat and share a side. How many degrees is the gap $x$ between them?
    figure:
      type: geometry
      altText: A regular pentagon and a regular hexagon share a side. The gap at the top of that side is marked x.
      points: &patchPoints {a: [0, -2], b: [0, 0], p: [-1.902, 0.618], q: [1.732, 1]}
      shapes:
        - &pentagon {polygon: [a, b, p, [-3.078, -1], [-1.902, -2.618]], fill: light}
        - &hexagon {polygon: [a, b, q, [3.464, 0], [3.464, -2], [1.732, -3]], fill: white}
        - {angle: p b q, label: x, fill: yellow}
    steps:
      - text: The gap and one corner of each patch make a full turn, so find those corners. A pentagon splits into 3 triangles, so each of its corners is $3 \times 180 \div 5 = 108$ degrees.
        figure:
          type: geometry
          altText: Two diagonals split the pentagon into three triangles.
          points: *patchPoints
          shapes:
            - *pentagon
            - *hexagon
            - {line: [p, a, [-3.078, -1]], dashed: true, color: orange}
            - {angle: p b q, label: x, fill: yellow}
      - text: How big is each corner of the hexagon?
        checkpoint:
          options:
            - {text: $120^\circ$, correct: true, feedback: 'It splits into 4 triangles, and $4 \times 180 \div 6 = 120$.'}
            - {text: $150^\circ$, feedback: 'That uses 5 triangles. There are always two fewer triangles than sides.'}
            - {text: $720^\circ$, feedback: That is the total of all six corners.}
      - text: The gap is the rest of the turn, $360 - 108 - 120 = 132$ degrees.
        figure:
          type: geometry
          altText: Angles of 108, 120 and 132 degrees fill the turn around the shared corner.
          points: *patchPoints
          shapes:
            - *pentagon
            - *hexagon
            - {angle: p b q, label: 132°, fill: yellow}
            - {angle: p b a, label: 108°}
            - {angle: a b q, label: 120°}
  - gradeBand: 6-8
    stem: A robot mower drives once around a regular polygon with 3-meter sides. Each interior angle is 4 times as large as the turn that the mower makes there. How far does it drive?
    figure:
      type: geometry
      altText: Part of a regular polygon. One side is extended past a corner, showing the turn t beside the interior angle 4t.
      points: {a: [0, 0], b: [3, 0], c: {polar: [3, 36], from: b}, d: {polar: [1.2, 72], from: c}, z: {polar: [1.5, 144]}, e: [5.8, 0]}
      shapes:
        - {line: z a b c d, arrow: true}
        - {line: b e, dashed: true, width: thin}
        - {angle: e b c, label: t, fill: yellow}
        - {angle: a b c, label: 4t}
    steps:
      - text: The turns add up to $360^\circ$, so the size of one turn tells how many corners there are. Call that turn $t$.
      - text: The turn $t$ and the interior angle $4t$ sit side by side. How big is $t$?
        checkpoint:
          options:
            - {text: $36^\circ$, correct: true, feedback: 'They fill a straight line, so $5t = 180^\circ$.'}
            - {text: $45^\circ$, feedback: 'The straight line holds $4t$ and $t$, which is 5 equal parts.'}
            - {text: $72^\circ$, feedback: 'Together they make a straight line, not a full turn.'}
      - text: One lap takes $360 \div 36 = 10$ turns, so the polygon has 10 sides.
        figure:
          type: geometry
          altText: The whole route, a regular polygon with 10 sides.
          frame: [-8, -5, 8, 5]
          shapes:
            - {regular: 10, r: 4.854, fill: light, label: 10 sides}
      - text: The mower drives $10 \times 3 = 30$ meters.
  - gradeBand: 6-8
    stem: Three equal fence panels $AB$, $BC$ and $CD$ make a pen against a straight wall $AD$. The angle at $B$ is $60^\circ$, and the angle at $C$ is $140^\circ$. How many degrees is the angle $x$ at $D$?
    figure:
      type: geometry
      altText: Quadrilateral ABCD with AB, BC and CD equal. Angle B is 60 degrees, angle C is 140 degrees and angle D is x.
      points: &penPoints {B: [0, 0], C: [4, 0], A: {polar: [4, 60]}, D: {polar: [4, 40], from: C}}
      shapes:
        - {polygon: A B C D, fill: light}
        - {ticks: A B B C C D}
        - {angle: A B C, label: 60°}
        - {angle: B C D, label: 140°}
        - {angle: C D A, label: x}
    steps:
      - text: Two equal sides around a $60^\circ$ angle hide an equilateral triangle. Draw $AC$, which is then as long as a panel.
        figure:
          type: geometry
          altText: Diagonal AC makes equilateral triangle ABC, so AC is equal to the three panels.
          points: *penPoints
          shapes:
            - {polygon: A B C D, fill: light}
            - {polygon: A B C, fill: cream}
            - {line: A C, color: orange, width: thick}
            - {ticks: A B B C C D A C}
            - {angle: A B C, label: 60°}
            - {angle: B C A, label: 60°}
            - {angle: C D A, label: x}
      - text: Now $CA = CD$, so triangle $ACD$ is isosceles. Its angle at $C$ is $140 - 60 = 80$ degrees.
      - text: Which two angles of triangle $ACD$ are equal?
        checkpoint:
          options:
            - {text: At $A$ and $C$, feedback: 'The equal sides meet at $C$, so $C$ is the tip.'}
            - {text: At $C$ and $D$, feedback: 'That would need $AD = AC$, but the wall is not a panel.'}
            - {text: At $A$ and $D$, correct: true, feedback: They face the equal sides $CD$ and $CA$.}
      - text: The two base angles share what is left, so $x$ is $(180 - 80) \div 2 = 50$ degrees.
        figure:
          type: geometry
          altText: Isosceles triangle ACD has 80 degrees at C and 50 degrees at both A and D.
          points: *penPoints
          shapes:
            - {polygon: A B C D, fill: light}
            - {polygon: A C D, fill: cream, color: orange}
            - {ticks: A B B C C D A C}
            - {angle: A B C, label: 60°}
            - {angle: A C D, label: 80°}
            - {angle: C D A, label: 50°, fill: yellow}
            - {angle: C A D, label: 50°, fill: yellow}
