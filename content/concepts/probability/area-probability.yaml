body: |
  A random point can land in too many spots to count, so **measure** instead. This pond covers 6 of the lawn's 24 square meters. A raindrop that falls at random on the lawn hits the pond with probability $\frac{6}{24} = \frac{1}{4}$.

  ### Why area replaces counting

  Chop the lawn into tiny equal squares. Each is equally likely, so the chance is the pond's share of the squares. That is its share of the **area**. The pond's shape and position make no difference.

  ### On a line, use length

  If the point lies on a ribbon, a fence or a path, compare **lengths**. On a circular path, compare angles: an arc of $60^\circ$ has chance $\frac{60}{360} = \frac{1}{6}$.

  ### Draw the border first

  Often nothing is shaded for you. Find the points where it is an exact **tie**, then test one point to see which side wins.

  - Closer to one of two spots: the border runs halfway between them.
  - Closer to one of two walls that meet: it cuts their angle in half.
  - Within reach: draw a circle around a spot, or a band along a wall.
  - In sight: draw the line that just grazes the corner.

  For other rules, call the point's distances from the sides $x$ and $y$, and write the tie as an equation. If two rules must both hold, keep the overlap.

  ### Shrink an object to a point

  When a coin or a sticker lands at random, follow only its **center**. Measure where the center can be, and where it wins. On a repeating pattern, one tile stands for them all.
figure:
  type: grid
  altText: A lawn of 4 rows of 6 squares. A pond covers four whole squares and four half squares.
  rows: ['......', '.a##b.', '.c##d.', '......']
  legend: {'#': blue, a: {half: se, fill: blue}, b: {half: sw, fill: blue}, c: {half: ne, fill: blue}, d: {half: nw, fill: blue}}
widget:
  type: tileGrid
  rows: ['.....', '.oo..', '.oo..', '.....']
  show: chance
  challenge:
    prompt: A dart hits this board at a random point. Paint a target that it hits with probability $\frac{2}{5}$.
    success: Any 8 of the 20 squares work, joined or scattered. Only the area matters.
    fraction: 2/5
recognitionCues:
  - Something lands, stops or is cut at a random point.
  - The event is about being closer, within reach or in sight.
  - A probability question gives you lengths instead of counts.
commonMistakes:
  - Counting regions as equally likely when their sizes differ.
  - Dividing by the unshaded part instead of by the whole.
  - Using area when the point lies on a line, or length when it lies in a region.
examples:
  - gradeBand: 6-8
    stem: Ferries leave on the hour, at 10 past and at 40 past, all day. Calla reaches the dock at a random moment between 2:00 and 3:00. What is the probability that she waits more than 15 minutes?
    figure:
      type: numberLine
      altText: A line of 60 minutes, with ferries at 0, 10, 40 and 60.
      min: 0
      max: 60
      step: 10
      subdivisions: 2
      points: &ferries [{at: 0, object: ferry}, {at: 10, object: ferry}, {at: 40, object: ferry}, {at: 60, object: ferry}]
    steps:
      - text: A random moment is a random point on a line 60 minutes long, so measure the stretches that work. The ferries leave gaps of 10, 30 and 20 minutes.
      - text: In the gap from 2:40 to 3:00, how long is the stretch where her wait is more than 15 minutes?
        checkpoint:
          options:
            - {text: 5 minutes, correct: true, feedback: 'At 2:45 her wait is exactly 15 minutes, so she must arrive before that.'}
            - {text: 15 minutes, feedback: 'In the last 15 minutes of the gap, her wait is shorter than 15.'}
            - {text: 20 minutes, feedback: 'Not all of the gap works. At 2:55 she waits only 5 minutes.'}
      - text: The 30-minute gap gives $30 - 15 = 15$ more minutes. The 10-minute gap is too short to give any.
        figure:
          type: numberLine
          altText: The stretches from 10 to 25 and from 40 to 45 are highlighted.
          min: 0
          max: 60
          step: 10
          subdivisions: 2
          points: *ferries
          ranges: [{from: 10, to: 25}, {from: 40, to: 45}]
      - text: In all, $5 + 15 = 20$ minutes work. The probability is $\frac{20}{60} = \frac{1}{3}$.
  - gradeBand: 6-8
    stem: Three players stand on a 10-by-6-meter court, as shown. A ball drops at a random point of the court, and the nearest player takes it. What is the probability that $A$ takes it?
    figure:
      type: geometry
      altText: A grid 10 wide and 6 tall. From the bottom left corner, A is 1 right and 1 up, B is 7 right and 1 up, and C is 5 right and 5 up.
      grid: square
      frame: &courtFrame [0, 0, 10, 6]
      points: &players {A: [1, 1], B: [7, 1], C: [5, 5]}
      labels: &playerLabels {A: ne, B: ne, C: se}
      shapes:
        - &court {rect: [0, 0, 10, 6], fill: none}
    steps:
      - text: Player $A$ must be nearer than both others, so draw a tie line for each. The tie with $B$ is the upright line halfway between them, 4 meters from the left side.
        figure:
          type: geometry
          altText: A dashed upright line runs halfway between A and B.
          grid: square
          frame: *courtFrame
          points: *players
          labels: *playerLabels
          shapes:
            - *court
            - &firstTie {line: [[4, 0], [4, 6]], dashed: true, color: orange}
      - text: The tie with $C$ passes through the point halfway between $A$ and $C$. Which way does it run?
        checkpoint:
          options:
            - {text: Straight up, feedback: 'The top of that line is much closer to $C$, so it is not a tie.'}
            - {text: From $A$ toward $C$, feedback: Moving that way takes you closer to $C$ and farther from $A$.}
            - {text: At right angles to $AC$, correct: true, feedback: It is the mirror line that swaps $A$ and $C$.}
      - text: Keep the part on $A$'s side of both lines. It is a 4-by-2 rectangle and half of a 4-by-4 square, with area $8 + 8 = 16$.
        figure:
          type: geometry
          altText: The two tie lines cut off a region around A that is 4 wide, 6 tall on the left and 2 tall on the right.
          grid: square
          frame: *courtFrame
          points: *players
          labels: *playerLabels
          shapes:
            - {polygon: [[0, 0], [4, 0], [4, 2], [0, 6]], fill: cream, color: orange}
            - *court
            - *firstTie
            - {line: [[0, 6], [6, 0]], dashed: true, color: orange}
            - {line: [[0, 2], [4, 2]], width: thin, color: orange}
            - {length: [[0, 0], [4, 0]], label: 4, side: s}
            - {length: [[0, 0], [0, 2]], label: 2, side: w}
            - {length: [[0, 2], [0, 6]], label: 4, side: w}
      - text: The whole court has area $10 \times 6 = 60$, so the probability is $\frac{16}{60} = \frac{4}{15}$.
  - gradeBand: 6-8
    stem: Two thin lines divide the bottom of a 12-by-8-inch box into equal quarters. A chip of radius 1 inch is shaken in the box and lands flat at a random position. What is the probability that it touches neither line?
    figure:
      type: geometry
      altText: A box 12 by 8 with a line across and a line down its middle. A round chip lies in one quarter.
      shapes:
        - &box {rect: [0, 0, 12, 8], fill: light, width: thick}
        - &verticalLine {line: [[6, 0], [6, 8]], color: purple}
        - &horizontalLine {line: [[0, 4], [12, 4]], color: purple}
        - {circle: [3.4, 6.1], r: 1, fill: yellow}
        - {dots: [[3.4, 6.1]]}
        - &widthLabel {dimension: [[0, 0], [12, 0]], label: 12, side: s}
        - &heightLabel {dimension: [[12, 0], [12, 8]], label: 8, side: e}
    steps:
      - text: Follow only the chip's center, so that the outcome is a point. The walls stop the chip. How large is the rectangle where the center can land?
        checkpoint:
          options:
            - {text: 12 by 8, feedback: The center can never be closer than 1 inch to a wall.}
            - {text: 10 by 6, correct: true, feedback: The center stays at least 1 inch from each of the four walls.}
            - {text: 11 by 7, feedback: Each direction has a wall at both ends.}
      - text: The chip touches a line when its center is within 1 inch of it, on either side. So each line rules out a band 2 inches wide.
        figure:
          type: geometry
          altText: A dashed rectangle lies 1 inch inside the walls. Bands along the two lines leave four highlighted rectangles, each 4 by 2.
          shapes:
            - *box
            - {rect: [1, 1, 10, 6], fill: white, dashed: true}
            - {rect: [1, 1, 4, 2], fill: cream, color: orange, label: 4 × 2}
            - {rect: [7, 1, 4, 2], fill: cream, color: orange, label: 4 × 2}
            - {rect: [1, 5, 4, 2], fill: cream, color: orange, label: 4 × 2}
            - {rect: [7, 5, 4, 2], fill: cream, color: orange, label: 4 × 2}
            - *verticalLine
            - *horizontalLine
            - *widthLabel
            - *heightLabel
      - text: Four rectangles remain, with a total area of $4 \times 8 = 32$. The center can land anywhere in an area of $10 \times 6 = 60$.
      - text: The probability is $\frac{32}{60} = \frac{8}{15}$.
