body: |
  An **angle** measures a turn: $360^\circ$ all the way around, $180^\circ$ along a straight line and $90^\circ$ in a **right angle**. Angles side by side add up, so one angle leads to the next. Here the neighbor of $50^\circ$ must be $180^\circ - 50^\circ = 130^\circ$.

  ### Angles that copy

  Where two lines cross, opposite angles are equal, because both make $180^\circ$ with the same neighbor. They are called **vertical angles**.

  **Parallel lines** point the same way, so a third line crosses both at the same angles. Trace along one parallel, the crossing line, then the other parallel. If you draw a Z, its two corners match. If you draw a C, they add up to $180^\circ$.

  ### Why a triangle has 180 degrees

  Draw a line through a triangle's top, parallel to its base. Two Z shapes copy the bottom corners up to the top. Now all three angles lie along one straight line, so they total $180^\circ$.

  Three equal corners are $60^\circ$ each. For a shape with more sides, cut it into triangles.

  ### Clock hands

  From one clock number to the next is $360^\circ \div 12 = 30^\circ$. Each minute, the minute hand turns $6^\circ$ and the hour hand turns half a degree. So the minute hand **gains** $5.5^\circ$ a minute.

  ### Turning along a path

  A turn is measured from straight ahead. To walk around a sharp $50^\circ$ corner, you turn $180^\circ - 50^\circ = 130^\circ$.

  If you end up facing the way you started, your left turns and right turns either cancel or differ by whole $360^\circ$ spins.
figure:
  type: geometry
  altText: Two straight lines cross. Going around the crossing, the angles are 50, 130, 50 and 130 degrees.
  points: {o: [0, 0], a: [5, 0], b: {polar: [3.6, 50]}, c: [-5, 0], d: {polar: [3.6, 230]}}
  shapes:
    - {line: a c}
    - {line: b d}
    - {angle: a o b, label: 50°, fill: shade}
    - {angle: b o c, label: 130°, fill: yellow}
    - {angle: c o d, label: 50°, fill: shade}
    - {angle: d o a, label: 130°, fill: yellow}
widget:
  type: angles
  mode: triangle
  a: 40
  b: 70
  challenge:
    prompt: Make the green angle a right angle, with purple twice as big as yellow.
    success: The three corners always fill a straight line. Green takes $90^\circ$, so the other two share the rest as $60^\circ$ and $30^\circ$.
    a: 60
    c: 90
recognitionCues:
  - A few angles are marked, and the one you need is somewhere else in the picture.
  - Lines cross, run parallel or meet at one point.
  - The problem asks about clock hands or about turning.
commonMistakes:
  - Missing the angles that a shape gives for free. A square has $90^\circ$ corners, and its diagonal makes $45^\circ$.
  - Leaving the hour hand on its number. It keeps moving all hour.
  - Counting the lines in a fan instead of the gaps between them. Five lines make only four gaps.
  - Forgetting the other way around. A gap of $250^\circ$ one way is $110^\circ$ the short way.
examples:
  - gradeBand: 3-5
    stem: Five paths meet at a fountain. One gap between paths is a right angle, and another is $120^\circ$. The other three gaps are equal. How many degrees is each of those?
    figure:
      type: geometry
      altText: Five paths leave one point. The gaps are a right angle, 120 degrees and three equal unknown angles.
      points: &fountainPoints {o: [0, 0], a: [4, 0], b: [0, 3], c: {polar: [4, 210]}, d: {polar: [3.4, 260]}, e: {polar: [4, 310]}}
      shapes:
        - {line: a o b}
        - {line: c o d}
        - {line: o e}
        - {right: a o b}
        - {angle: b o c, label: 120°}
        - {angle: c o d, label: '?', fill: yellow}
        - {angle: d o e, label: '?', fill: yellow}
        - {angle: e o a, label: '?', fill: yellow}
    steps:
      - text: Start with a total that you know. What do all five gaps add up to?
        checkpoint:
          options:
            - {text: $180^\circ$, feedback: That is only half a turn. These gaps go all the way around.}
            - {text: $360^\circ$, correct: true, feedback: Together they make one full turn.}
      - text: The right angle is $90^\circ$. Taking away both known gaps leaves $360 - 90 - 120 = 150$ degrees.
      - text: Three equal gaps share that, so each is $150 \div 3 = 50$ degrees.
        figure:
          type: geometry
          altText: The three equal gaps are each marked 50 degrees.
          points: *fountainPoints
          shapes:
            - {line: a o b}
            - {line: c o d}
            - {line: o e}
            - {right: a o b}
            - {angle: b o c, label: 120°}
            - {angle: c o d, label: 50°, fill: yellow}
            - {angle: d o e, label: 50°, fill: yellow}
            - {angle: e o a, label: 50°, fill: yellow}
  - gradeBand: 3-5
    stem: Ravi's bus comes at 7:20. How many degrees is the smaller angle between the clock's hands at that time?
    figure:
      type: clock
      time: '7:20'
      altText: A clock with its minute hand on the 4 and its hour hand a little past the 7.
    steps:
      - text: Use the clock numbers as a ruler. The minute hand is on the 4. From the 4 to the 7 is 3 gaps, or $3 \times 30 = 90$ degrees.
      - text: The hour hand crosses one $30^\circ$ gap in an hour. How far past the 7 is it after 20 minutes?
        checkpoint:
          options:
            - {text: $10^\circ$, correct: true, feedback: 'In a third of an hour, it crosses a third of the gap.'}
            - {text: $20^\circ$, feedback: 'Minutes are not degrees. It takes 60 minutes to turn $30^\circ$.'}
            - {text: $120^\circ$, feedback: That is how far the minute hand has turned.}
      - text: The hour hand has moved away from the 4, so add. The angle is $90 + 10 = 100$ degrees.
        figure:
          type: geometry
          altText: On the clock face, the angle from the 4 to the 7 is 90 degrees, and the hour hand is 10 degrees beyond the 7.
          points: {o: [0, 0]}
          shapes:
            - {circle: o, r: 4, fill: white}
            - {sector: o, r: 4, from: 240, to: 330, fill: shade, width: thin, label: 90°}
            - {sector: o, r: 4, from: 230, to: 240, fill: yellow, width: thin}
            - {line: [o, {polar: [3.6, 330]}], width: thick}
            - {line: [o, {polar: [2.4, 230]}], width: thick}
            - {dots: [o]}
            - {text: 12, at: [0, 4.5]}
            - {text: 4, at: {polar: [4.5, 330]}}
            - {text: 7, at: {polar: [4.5, 240]}}
            - {text: 10°, at: {polar: [3.2, 217]}, color: orange}
  - gradeBand: 6-8
    stem: The top of an ironing board is parallel to the floor. One straight leg meets the top at $50^\circ$, and the other meets the floor at $35^\circ$. How many degrees is the angle $x$ between the legs?
    figure:
      type: geometry
      altText: Legs AD and CB cross at P between two parallel lines. The angle at A on the top line is 50 degrees, the angle at C on the floor is 35 degrees, and angle APC is x.
      points: &boardPoints {A: [3.287, 8], B: [11.425, 8], C: [0, 0], D: [10, 0], P: {intersect: A D C B}}
      labels: &boardLabels {A: n, B: n, C: s, D: s, P: e}
      shapes:
        - {line: [[-1, 8], [12.5, 8]], width: thick}
        - {line: [[-1, 0], [12.5, 0]]}
        - {line: A D}
        - {line: C B}
        - {angle: D A B, label: 50°}
        - {angle: D C B, label: 35°}
        - {angle: A P C, label: x}
    steps:
      - text: The known angles are in different triangles, so copy one across. The top, leg $AD$ and the floor make a Z shape.
      - text: How big is angle $PDC$, where that leg meets the floor?
        checkpoint:
          options:
            - {text: $35^\circ$, feedback: That belongs to the other leg. The two legs lean differently.}
            - {text: $40^\circ$, feedback: 'The corners of a Z do not add up to $90^\circ$. They match.'}
            - {text: $50^\circ$, correct: true, feedback: One straight leg meets both parallel lines at the same angle.}
      - text: Triangle $CPD$ now has two known angles. Its angle at $P$ is $180 - 35 - 50 = 95$ degrees.
        figure:
          type: geometry
          altText: Triangle CPD is highlighted, with angles of 35, 95 and 50 degrees. Angle x is next to the 95.
          points: *boardPoints
          labels: *boardLabels
          shapes:
            - {polygon: C P D, fill: cream}
            - {line: [[-1, 8], [12.5, 8]], width: thick}
            - {line: [[-1, 0], [12.5, 0]]}
            - {line: C B}
            - {line: B A D C, color: orange}
            - {angle: D A B, label: 50°}
            - {angle: D C B, label: 35°}
            - {angle: A D C, label: 50°}
            - {angle: C P D, label: 95°, fill: yellow}
            - {angle: A P C, label: x}
      - text: That angle and $x$ lie along the straight leg $AD$, so $x$ is $180 - 95 = 85$ degrees.
  - gradeBand: 6-8
    stem: A chess game starts at 3:00. It ends the first time that the smaller angle between the hands of the wall clock is $130^\circ$. How many minutes does it last?
    figure:
      type: clock
      time: '3:00'
      altText: A clock at three o'clock.
    steps:
      - text: Both hands move, so follow only the gap between them. The minute hand starts $90^\circ$ behind and gains $6 - 0.5 = 5.5$ degrees a minute.
      - text: How many degrees must the minute hand gain in all?
        checkpoint:
          options:
            - {text: '40', feedback: The gap does not grow at first. It shrinks while the minute hand catches up.}
            - {text: '130', feedback: That is the lead it needs. It has to catch up first.}
            - {text: '220', correct: true, feedback: 'It gains 90 to catch up, then 130 more to pull ahead.'}
      - text: The game lasts $220 \div 5.5 = 40$ minutes.
        figure:
          type: panels
          altText: The hands are 90 degrees apart at 3:00 and 130 degrees apart at 3:40.
          between: arrow
          panels:
            - {type: clock, time: '3:00', caption: 90° behind}
            - {type: clock, time: '3:40', caption: 130° ahead}
