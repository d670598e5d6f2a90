body: |
  **Similar** shapes are scaled copies of each other: the angles match, and every length is multiplied by the same **scale factor**. Area grows faster. Double a triangle's sides and 4 copies fit inside; triple them and 9 fit.

  ### Why the factor is squared

  Area comes from a base times a height, and a scale factor $k$ stretches both. So lengths and perimeters are multiplied by $k$, but areas by $k^2$.

  To go back, take square roots. Similar shapes with areas 8 and 50 have the area ratio $4:25$, so their sides have the ratio $2:5$. Switch to lengths like this before you add or subtract along a line.

  ### Where similar triangles hide

  Two matching angles make triangles similar, and parallel lines supply them.

  - **Nested:** a line parallel to one side cuts off a small copy. Twice as far from the tip, the triangle is twice as wide, like the beam from a lamp.
  - **Hourglass:** two segments that cross between parallel lines make similar triangles, tip to tip.
  - **Right triangles:** one equal acute angle is enough.

  ### Same height: do not square

  Join a triangle's tip to a point that splits its base in the ratio $2:3$. The two parts need not be similar, but they have the **same height**. Only the bases differ, so their areas are also in the ratio $2:3$.

  Hard problems use both rules. For each pair of triangles, ask: same shape, or same height?
figure:
  type: panels
  altText: A small triangle, a triangle with doubled sides that holds 4 copies of it, and one with tripled sides that holds 9.
  panels:
    - type: geometry
      caption: Area 1
      frame: [0, 0, 3, 9]
      shapes:
        - &unitTriangle {polygon: [[0, 0], [3, 0], [1, 3]], fill: shade}
    - type: geometry
      caption: Area 4
      frame: [0, 0, 6, 9]
      shapes:
        - {polygon: [[0, 0], [6, 0], [2, 6]], fill: light}
        - {line: [[3, 0], [4, 3], [1, 3]], width: thin}
        - *unitTriangle
    - type: geometry
      caption: Area 9
      frame: [0, 0, 9, 9]
      shapes:
        - {polygon: [[0, 0], [9, 0], [3, 9]], fill: light}
        - {line: [[3, 0], [5, 6], [2, 6], [6, 0], [7, 3], [1, 3]], width: thin}
        - *unitTriangle
widget:
  type: geoboard
  mode: scale
  columns: 10
  rows: 5
  points: [[0, 0], [2, 0], [2, 1], [0, 1]]
  adjustable: [C]
  challenge:
    prompt: This rectangle has area 2. Predict the scale factor that makes its area 32, then drag the corner to check.
    success: The area is 16 times as large, but each side is only $\sqrt{16} = 4$ times as long.
    area: 32
recognitionCues:
  - There is a shadow, a scale model, an enlargement or a copy with the same shape.
  - A line runs parallel to a side of a triangle, or segments cross between parallel sides.
  - A point splits a side in a known ratio, and the question is about area.
commonMistakes:
  - Multiplying an area by the scale factor instead of by its square.
  - Squaring the ratio for triangles that only share a height.
  - Comparing a nested triangle with the leftover trapezoid. It is similar to the **whole** triangle.
examples:
  - gradeBand: 6-8
    stem: A straight slide rests on two upright posts, 4 feet and 7 feet tall, that stand 9 feet apart on level ground. How far from the shorter post does the slide reach the ground?
    figure:
      type: geometry
      altText: A slide rises from the ground over a post 4 tall to a post 7 tall. The posts are 9 apart.
      points: &slidePoints {a: [0, 0], b: [12, 0], c: [21, 0], d: [12, 4], e: [21, 7]}
      shapes:
        - {polygon: a c e, fill: light}
        - {line: b d, width: thick, label: 4, side: e}
        - {line: c e, width: thick, label: 7, side: e}
        - {dimension: a b, label: '?', side: s}
        - {dimension: b c, label: 9, side: s}
    steps:
      - text: Each post makes a right triangle with the same angle at the foot of the slide, so the triangles are similar. Their heights are 4 and 7, so their bases are 4 parts and 7 parts.
        figure:
          type: geometry
          altText: The small triangle has a base of 4 parts. The whole triangle has a base of 7 parts.
          points: *slidePoints
          shapes:
            - {polygon: a c e, fill: light}
            - {polygon: a b d, fill: cream, color: orange}
            - {line: b d, width: thick, label: 4, side: e}
            - {line: c e, width: thick, label: 7, side: e}
            - {dimension: a b, label: four parts, side: s, color: orange}
            - {dimension: b c, label: 9, side: s}
            - {dimension: a c, label: seven parts, side: s, color: orange, offset: 42}
      - text: How many parts are the 9 feet between the posts?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'The gap is the long base minus the short one: $7 - 4 = 3$ parts.'}
            - {text: '7', feedback: 'The 7 parts start at the foot of the slide, not at the shorter post.'}
            - {text: '11', feedback: 'The short base lies inside the long one, so subtract.'}
      - text: One part is $9 \div 3 = 3$ feet, so the slide reaches the ground $4 \times 3 = 12$ feet from the shorter post.
  - gradeBand: 6-8
    stem: A mural shows a triangular mountain. The snow line is parallel to the base and 6 feet long. Snow covers 18 square feet, and rock covers the other 32. How long is the base?
    figure:
      type: geometry
      altText: A triangle cut by a line of length 6 parallel to its base. The top has area 18, and the bottom has area 32.
      points: {a: [0, 0], b: [10, 0], t: [4, 10], d: [1.6, 4], e: [7.6, 4]}
      shapes:
        - {polygon: a b e d, fill: shade}
        - {polygon: d e t, fill: white}
        - {text: Area 18, at: [4.3, 6.2]}
        - {text: Area 32, at: [4.7, 1.5]}
        - {length: d e, label: 6 ft, side: n}
        - {length: a b, label: '?', side: s}
    steps:
      - text: The snow is similar to the whole mountain, not to the rock. The whole mountain has area $18 + 32 = 50$.
        figure:
          type: panels
          altText: The snow triangle, with area 18 and base 6, beside the whole triangle, with area 50.
          between: arrow
          panels:
            - type: geometry
              shapes:
                - {polygon: [[0, 0], [6, 0], [2.4, 6]], fill: white, label: 18}
                - {length: [[0, 0], [6, 0]], label: 6 ft, side: s}
            - type: geometry
              shapes:
                - {polygon: [[0, 0], [10, 0], [4, 10]], fill: cream, color: orange, label: 50}
                - {length: [[0, 0], [10, 0]], label: '?', side: s}
      - text: From snow to mountain, the area is multiplied by $\frac{50}{18} = \frac{25}{9}$.
      - text: What are the lengths multiplied by?
        checkpoint:
          options:
            - {text: '$\frac{25}{18}$', feedback: Halving does not undo squaring. Take the square root.}
            - {text: '$\frac{5}{3}$', correct: true, feedback: 'Its square is $\frac{25}{9}$.'}
            - {text: '$\frac{25}{9}$', feedback: 'That is the factor for area, which stretches in two directions.'}
      - text: The base is $6 \times \frac{5}{3} = 10$ feet long.
  - gradeBand: 6-8
    stem: A park is a trapezoid whose parallel sides $AB$ and $DC$ are in the ratio $2:3$. Its diagonal paths cross at $P$. The rose garden $APB$ covers 12 acres. How large is the park?
    figure:
      type: geometry
      altText: Trapezoid ABCD with diagonals that cross at P. The top triangle APB has area 12.
      points: &parkPoints {A: [1, 7.5], B: [9, 7.5], C: [12, 0], D: [0, 0], P: {intersect: A C B D}}
      labels: {P: s}
      shapes:
        - {polygon: A B C D, fill: white}
        - {polygon: A P B, fill: shade, label: 12}
        - {line: D P C}
    steps:
      - text: The parallel sides make an hourglass, so triangle $CPD$ is similar to $APB$, with scale factor $\frac{3}{2}$. Its area is $12 \times \frac{9}{4} = 27$.
        figure:
          type: geometry
          altText: The hourglass is shaded, with area 12 on top and 27 below.
          points: *parkPoints
          labels: {P: s}
          shapes:
            - {polygon: A B C D, fill: white}
            - {polygon: A P B, fill: shade, label: 12}
            - {polygon: C P D, fill: shade, label: 27}
      - text: The same factor makes $PC$ equal to $\frac{3}{2}$ of $AP$. Those are the bases of triangles $BPC$ and $APB$, which share the tip $B$.
      - text: What is the area of triangle $BPC$?
        checkpoint:
          options:
            - {text: '8', feedback: '$PC$ is the longer base, so this triangle is the larger one.'}
            - {text: '18', correct: true, feedback: 'The height is shared, so the area is $12 \times \frac{3}{2} = 18$.'}
            - {text: '27', feedback: 'These two are not similar. Only the base grows, so do not square.'}
      - text: The other diagonal gives 18 for triangle $APD$ in the same way. The park covers $12 + 27 + 18 + 18 = 75$ acres.
        figure:
          type: geometry
          altText: The four triangles have areas 12, 18, 27 and 18.
          points: *parkPoints
          labels: {P: s}
          shapes:
            - {polygon: A P B, fill: shade, label: 12}
            - {polygon: C P D, fill: shade, label: 27}
            - {polygon: B P C, fill: cream, label: 18}
            - {polygon: A P D, fill: cream, label: 18}
  - gradeBand: 6-8
    stem: A triangular pane $ABC$ cracks along $AD$, and then from a point $E$ on that crack to $C$. The areas of the three pieces are shown. Side $BC$ is 15 inches long. How long is $BD$?
    figure:
      type: geometry
      altText: Triangle ABC with D on BC and E on AD. Triangle ABD has area 24, AEC has area 20 and EDC has area 16.
      points: {A: [4, 8], B: [0, 0], C: [15, 0], D: [6, 0], E: {between: A D, ratio: 0.5556}}
      labels: {D: s, E: w}
      shapes:
        - {polygon: A B D, fill: light}
        - {polygon: A E C, fill: light, label: 20}
        - {polygon: E D C, fill: light, label: 16}
        - {text: 24, at: [3, 1.8]}
    steps:
      - text: Areas compare like bases only when the heights are equal. So look for triangles on $BD$ and $DC$ that have the same tip.
      - text: Which ratio equals $BD:DC$?
        checkpoint:
          options:
            - {text: '$24:16$', feedback: 'Triangle $EDC$ reaches only up to $E$, so its height is smaller.'}
            - {text: '$24:20$', feedback: Triangle $AEC$ does not stand on $DC$.}
            - {text: '$24:36$', correct: true, feedback: 'The two right-hand pieces make triangle $ADC$, which also has its tip at $A$.'}
      - text: That ratio is $2:3$, so $BD$ is 2 of the 5 equal parts of $BC$.
        figure:
          type: geometry
          altText: Triangles ABD and ADC, with areas 24 and 36, have bases of 2 parts and 3 parts.
          points: {A: [4, 8], B: [0, 0], C: [15, 0], D: [6, 0]}
          labels: {D: s}
          shapes:
            - {polygon: A B D, fill: light, label: 24}
            - {polygon: A D C, fill: cream, label: 36}
            - {length: B D, label: two parts, side: s, color: orange}
            - {length: D C, label: three parts, side: s, color: orange}
      - text: So $BD$ is $\frac{2}{5} \times 15 = 6$ inches long.
