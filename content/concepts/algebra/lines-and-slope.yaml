body: |
  A straight line climbs at a steady rate, called its **slope**. Divide the **rise**, how far it goes up, by the **run**, how far it goes right. This line rises 2 for every run of 3, so its slope is $\frac{2}{3}$.

  ### Why any two points will do

  All the step triangles under a line have the same shape. Doubling the run doubles the rise, so the ratio stays the same. From $(0, 1)$ to $(6, 5)$:

  $$\frac{\text{rise}}{\text{run}} = \frac{5 - 1}{6 - 0} = \frac{2}{3}$$

  So when only slopes are given, you may choose a handy size for one triangle.

  A line that falls to the right has a **negative** slope, and a level line has slope 0. A vertical line has no run, so it has no slope.

  Which lines from a point hit a rectangle on its right? Aim at its corners, and keep the least and greatest slopes. Every slope in between hits it too.

  ### Intercepts

  The line $y = mx + b$ has slope $m$. It crosses the $y$-axis at height $b$, its **$y$-intercept**. The line in the picture is $y = \frac{2}{3}x + 1$.

  The **$x$-intercept** is where $y = 0$. To find either one, start at a known point and follow the slope to the axis.

  ### Where two lines cross

  Different lines with equal slopes are **parallel**. Sliding a line never changes its slope.

  When the slopes differ, each step right changes the vertical gap between the lines by the **difference of their slopes**. The lines $y = 3x + 1$ and $y = x + 9$ are 8 apart at $x = 0$. Each step closes the gap by 2, so they cross at $x = 4$. Solving $3x + 1 = x + 9$ says the same thing.
figure:
  type: geometry
  altText: A line through (0, 1), (3, 3) and (6, 5). Two equal steps under it each have a run of 3 and a rise of 2.
  frame: [0, 0, 8, 6]
  grid: square
  axes: true
  shapes:
    - {polygon: [[0, 1], [3, 1], [3, 3]], fill: cream, color: orange}
    - {polygon: [[3, 3], [6, 3], [6, 5]], fill: cream, color: orange}
    - {line: [[0, 1], [7.5, 6]], color: purple, width: thick}
    - {dots: [[0, 1], [3, 3], [6, 5]]}
    - {text: run 3, at: [1.5, 1], side: s, color: orange}
    - {text: rise 2, at: [3, 1.6], side: e, color: orange}
    - {text: run 3, at: [4.7, 3], side: s, color: orange}
    - {text: rise 2, at: [6, 3.6], side: e, color: orange}
widget:
  type: geoboard
  mode: slope
  columns: 6
  rows: 7
  bottomLeft: [-1, -2]
  points: [[2, 3], [4, 4]]
  challenge:
    prompt: The line is pinned at $(2, 3)$. Move the big green dot so that the line crosses the $y$-axis at $-1$.
    success: From $(0, -1)$ to $(2, 3)$ the rise is 4 and the run is 2. Any two points on this line give the same slope, 2.
    intercept: -1
recognitionCues:
  - The problem gives a slope, an intercept or an equation like $y = mx + b$.
  - A straight ramp, rope or path continues beyond the points that you know.
  - Two lines cross, or form a triangle with an axis.
commonMistakes:
  - Dividing the run by the rise. The rise goes on top.
  - Losing the minus sign of a line that falls to the right.
  - Mixing up the intercepts. On the $x$-axis, it is $y$ that equals 0.
  - Adding or averaging the slopes of two stretches. Add their rises and their runs instead.
examples:
  - gradeBand: 6-8
    stem: A line passes through $(2, 6)$ and $(4, 3)$. What is the area of the triangle that it forms with the two axes?
    figure:
      type: geometry
      altText: A segment joins the points (2, 6) and (4, 3) on a coordinate grid.
      frame: [0, 0, 8, 10]
      grid: square
      axes: true
      shapes:
        - {line: [[2, 6], [4, 3]], color: purple, width: thick}
        - {dots: [[2, 6], [4, 3]]}
    steps:
      - text: The triangle's legs end at the two intercepts, and the slope will lead you to both. What is the slope?
        checkpoint:
          options:
            - {text: '$-\frac{3}{2}$', correct: true, feedback: The line drops 3 in a run of 2.}
            - {text: '$-\frac{2}{3}$', feedback: That is run over rise. The change in $y$ goes on top.}
            - {text: '$\frac{3}{2}$', feedback: 'Going right, $y$ falls from 6 to 3, so the rise is negative.'}
      - text: From $(2, 6)$, the $y$-axis is 2 to the left. Going left climbs 3, so the line meets it at $6 + 3 = 9$.
      - text: From $(4, 3)$, the $x$-axis is 3 down. That takes a run of 2, so the line meets it at $4 + 2 = 6$.
        figure:
          type: geometry
          altText: Three equal steps, each 2 right and 3 down, lead from (0, 9) to (6, 0). The triangle under the line is shaded.
          frame: [0, 0, 8, 10]
          grid: square
          axes: true
          shapes:
            - {polygon: [[0, 0], [6, 0], [0, 9]], fill: shade}
            - {line: [[0, 9], [2, 9], [2, 6], [4, 6], [4, 3], [6, 3], [6, 0]], color: orange}
            - {line: [[0, 9], [6, 0]], color: purple, width: thick}
            - {dots: [[0, 9], [2, 6], [4, 3], [6, 0]]}
            - {text: 2, at: [3, 6], side: n, color: orange}
            - {text: −3, at: [4, 4.5], side: e, color: orange}
      - text: The legs are 6 and 9, so the area is $\frac{1}{2} \times 6 \times 9 = 27$.
  - gradeBand: 6-8
    stem: Two laser beams cross a stage between walls that are 12 meters apart. One rises from a height of 1 meter to 7 meters. The other falls from 11 meters to 2 meters. At what height do they cross?
    figure:
      type: geometry
      altText: Two walls stand 12 apart. One beam runs from height 1 on the left to 7 on the right. The other runs from 11 on the left to 2 on the right.
      shapes:
        - &stage {line: [[0, 12], [0, 0], [12, 0], [12, 12]]}
        - &risingBeam {line: [[0, 1], [12, 7]], color: purple, width: thick}
        - &fallingBeam {line: [[0, 11], [12, 2]], color: blue, width: thick}
        - &lowLeft {text: 1, at: [0, 1], side: w}
        - &highLeft {text: 11, at: [0, 11], side: w}
        - &highRight {text: 7, at: [12, 7], side: e}
        - &lowRight {text: 2, at: [12, 2], side: e}
        - {dimension: [[0, 0], [12, 0]], label: 12, side: s}
    steps:
      - text: The beams cross where the vertical gap between them is 0. At the left wall, that gap is $11 - 1 = 10$ meters.
      - text: The slopes are $\frac{6}{12} = \frac{1}{2}$ and $-\frac{9}{12} = -\frac{3}{4}$. How much does the gap close with each meter to the right?
        checkpoint:
          options:
            - {text: '$\frac{1}{4}$ meter', feedback: 'One beam rises while the other falls, so both help to close the gap.'}
            - {text: '$\frac{3}{4}$ meter', feedback: That counts only the falling beam.}
            - {text: '$\frac{5}{4}$ meters', correct: true, feedback: 'The rising beam closes $\frac{1}{2}$ and the falling beam closes $\frac{3}{4}$.'}
      - text: The gap is gone after $10 \div \frac{5}{4} = 8$ meters. That splits the stage 8 to 4, the same ratio as the gaps of 10 and 5 at the walls.
        figure:
          type: geometry
          altText: The beams cross 8 from the left wall and 4 from the right wall. The gaps between the beams at those walls are 10 and 5.
          shapes:
            - {polygon: [[0, 1], [8, 5], [0, 11]], fill: cream, color: none}
            - {polygon: [[12, 2], [8, 5], [12, 7]], fill: cream, color: none}
            - *stage
            - *risingBeam
            - *fallingBeam
            - *lowLeft
            - *highLeft
            - *highRight
            - *lowRight
            - {line: [[8, 0], [8, 5]], dashed: true, color: orange}
            - {text: 10, at: [0, 6], side: e, color: orange}
            - {text: 5, at: [12, 4.6], side: w, color: orange}
            - {dimension: [[0, 0], [8, 0]], label: 8, side: s}
            - {dimension: [[8, 0], [12, 0]], label: 4, side: s}
      - text: Follow the rising beam for a run of 8 meters. The beams cross at a height of $1 + \frac{1}{2} \times 8 = 5$ meters.
  - gradeBand: 6-8
    stem: A hillside climbs with slope 2 from $A$ to $B$, and then with slope $\frac{1}{3}$ from $B$ to $C$. Both stretches gain the same height. What is the slope of a straight tunnel from $A$ to $C$?
    figure:
      type: geometry
      altText: A steep stretch from A to B is followed by a gentle stretch from B to C. A dashed tunnel joins A to C.
      points: &hillPoints {A: [0, 0], B: [1, 2], C: [7, 4]}
      labels: &hillLabels {A: w, B: nw, C: ne}
      shapes:
        - {polygon: [A, B, C, [7, 0]], fill: light, color: none}
        - {line: A B C, color: purple, width: thick}
        - {line: A C, dashed: true}
    steps:
      - text: No lengths are given, and enlarging the hill changes no slope. So choose a handy height, and let each stretch rise 2.
      - text: With slope 2, the first stretch has a run of 1. What is the run of the second stretch?
        checkpoint:
          options:
            - {text: '$\frac{2}{3}$', feedback: That multiplies the rise by the slope. A gentle slope needs a long run.}
            - {text: '6', correct: true, feedback: Each 1 of rise takes 3 of run.}
            - {text: '3', feedback: 'A run of 3 gains only 1, and this stretch gains 2.'}
      - text: Slopes do not add, but rises and runs do. From $A$ to $C$ the rise is $2 + 2 = 4$ and the run is $1 + 6 = 7$.
        figure:
          type: geometry
          altText: The first stretch has run 1 and rise 2. The second has run 6 and rise 2.
          points: *hillPoints
          labels: *hillLabels
          shapes:
            - {polygon: [A, B, C, [7, 0]], fill: light, color: none}
            - {line: [[1, 0], B, [7, 2]], color: orange, width: thin}
            - {line: A B C, color: purple, width: thick}
            - {line: A C, dashed: true}
            - {dimension: [A, [1, 0]], label: 1, side: s, color: orange}
            - {dimension: [[1, 0], [7, 0]], label: 6, side: s, color: orange}
            - {dimension: [[7, 0], [7, 2]], label: 2, side: e, color: orange}
            - {dimension: [[7, 2], C], label: 2, side: e, color: orange}
      - text: The tunnel's slope is $\frac{4}{7}$.
