body: |
  **Left and right** belong to whoever is moving. When this ladybug turns around, its left and right turn with it. Walking down the page, its left is on your right.

  ### Why the sides switch

  Face a friend and both raise your left hands. The hands are on opposite sides, because you face opposite ways. So before each turn, **face the way the walker faces**. Turn the picture if that helps. Do the same to find what someone sees, or which wall a hand touches.

  ### Trace with a finger

  Each move starts where the last one stopped. Keep track of **where you are** and **which way you face**.

  - A string never turns at a crossing. It goes straight over or under.
  - In a maze, try every opening. At a dead end, go back to the last fork.

  ### Arrow moves

  Arrows point the same way no matter how you face. One up and one down **cancel**, and so do one left and one right. That is why mixing up the order changes the path, but not where it ends.

  To go back, undo the **last move first** and flip every arrow.

  ### A turn swings the whole route

  Start out facing a new way, and the same steps and turns draw the same shape, only turned.

  Now suppose you turn left where you should turn right. You face the opposite way from the one you wanted, so every later step goes the opposite way too. The rest of your route swings halfway around that corner.
figure:
  type: panels
  altText: A ladybug walking up the page has its left on the left. A ladybug walking down the page has its left on the right.
  panels:
    - type: geometry
      caption: Walking up
      shapes:
        - &mat {rect: [-2.1, -2, 4.2, 4], round: 0.3, fill: light, color: none}
        - {object: lady-beetle, at: [0, 0], size: 1.3}
        - {line: [[0, 0.8], [0, 1.8]], arrow: true, dashed: true}
        - {line: [[-0.75, 0], [-1.9, 0]], arrow: true, color: orange}
        - {line: [[0.75, 0], [1.9, 0]], arrow: true, color: blue}
        - {text: left, at: [-1.35, -0.6], color: orange}
        - {text: right, at: [1.35, -0.6], color: blue}
    - type: geometry
      caption: Walking down
      shapes:
        - *mat
        - {object: lady-beetle, at: [0, 0], size: 1.3, rotate: 180}
        - {line: [[0, -0.8], [0, -1.8]], arrow: true, dashed: true}
        - {line: [[0.75, 0], [1.9, 0]], arrow: true, color: orange}
        - {line: [[-0.75, 0], [-1.9, 0]], arrow: true, color: blue}
        - {text: left, at: [1.35, -0.6], color: orange}
        - {text: right, at: [-1.35, -0.6], color: blue}
widget:
  type: routeGraph
  nodes: &streetCorners {A: [0, 2], B: [1, 2], C: [2, 2], D: [0, 1], E: [1, 1], F: [2, 1], G: [0, 0], H: [1, 0], I: [2, 0]}
  edges: [[B, E], [A, D], [C, F], [D, E], [E, F], [D, G], [E, H], [F, I], [G, H], [H, I]]
  start: B
  end: I
  challenge:
    prompt: Walk down to E and turn **right**. At the next dot, turn **left**. At the next, turn **left** again. Then go **straight** to the finish.
    success: You came into E walking down, so your right turn went to the left side of the map.
    length: 5
recognitionCues:
  - Someone follows arrows, or turns left and right on a map.
  - A maze, a track or a tangled string has to be traced.
  - The problem asks what someone else sees on their left or right.
commonMistakes:
  - Using your own left and right when the walker faces another way.
  - Moving a square during a turn. A turn changes only the way you face.
  - Jumping onto another string where two strings cross.
beginnerBody: |
  Follow a path with your finger, **one move at a time**.

  This bug walks down. Then it turns to **its own left**. Turn the picture so the bug faces up. Now its left is your left!

  In a maze, go back when you are stuck. Where strings cross, keep going straight.
beginnerFigure:
  type: geometry
  altText: A ladybug walks down a path to a fork. Its left leads to a clover on the right of the page. Its right leads to a mushroom on the left of the page.
  shapes:
    - {polygon: [[-0.6, 3], [0.6, 3], [0.6, 0.6], [3.2, 0.6], [3.2, -0.6], [-3.2, -0.6], [-3.2, 0.6], [-0.6, 0.6]], fill: light, color: none}
    - {object: lady-beetle, at: [0, 2.4], size: 1, rotate: 180}
    - {object: four-leaf-clover, at: [2.6, 0], size: 0.9}
    - {object: mushroom, at: [-2.6, 0], size: 0.9}
    - {line: [[0, 1.8], [0, 0], [2, 0]], arrow: true, color: orange, width: thick}
    - {text: its left, at: [2, -1], color: orange}
    - {text: its right, at: [-2, -1], color: blue}
beginnerWidget:
  type: routeGraph
  nodes: *streetCorners
  edges: [[G, H], [G, D], [D, A], [D, E], [E, B], [B, C], [C, F], [F, I]]
  start: G
  end: I
  challenge:
    prompt: Get from Start to Finish. Stay on the lines.
    success: The way that looked short was a dead end. You had to go around.
beginnerRecognitionCues:
  - You see a maze, a path or mixed-up strings.
  - Someone follows arrows or makes turns.
beginnerCommonMistakes:
  - Look which way the walker faces before you turn.
  - Do not count the box you start on as a hop.
examples:
  - gradeBand: 1-2
    stem: 'A rabbit hops one box for each arrow: **right, right, up**. It lands on the carrot. Where did it start?'
    figure:
      type: panels
      columns: 1
      sameScale: false
      altText: Three arrows point right, right and up. A carrot is in the middle of 3 rows of 5 boxes. The top corners hold a tulip and a rock. The bottom corners hold a mushroom and a tree.
      panels:
        - &rabbitArrows {type: scene, size: 34, rows: [[arrow, arrow, {shape: arrow, rotate: 270}]]}
        - type: grid
          rows: &gardenRows ['t...r', '..c..', 'm...e']
          legend: &gardenLegend {t: tulip, r: rock, c: carrot, m: mushroom, e: evergreen-tree}
    steps:
      - text: You know where the rabbit ends. So put your finger on the carrot and go **back**.
      - text: The last hop went up. Which hop takes it back?
        checkpoint:
          options:
            - {text: Up, feedback: That is the same hop again. Go the other way.}
            - {text: Down, correct: true, feedback: A hop down undoes a hop up.}
            - {text: Left, feedback: Left undoes right. The last hop went up.}
      - text: Go down 1 box. Then go left 2 boxes to undo the hops to the right. The rabbit started at the **mushroom**.
        figure:
          type: panels
          columns: 1
          sameScale: false
          altText: A path goes from the carrot down one box and left two boxes to the mushroom.
          panels:
            - *rabbitArrows
            - {type: grid, rows: *gardenRows, legend: *gardenLegend, paths: [[[2, 3], [3, 3], [3, 1]]]}
  - gradeBand: 1-2
    stem: Pia is at the zoo. She walks 2 boxes the way the arrow points. She turns **right** and walks 2 more. Which animal does she meet?
    figure:
      type: grid
      altText: Two paths cross. An arrow at the right end points left. A lion is at the top end, a zebra at the left end and a panda at the bottom end.
      rows: &zooRows ['__l__', '__.__', 'z...a', '__.__', '__p__']
      legend: &zooLegend {l: lion, z: zebra, p: panda, a: {shape: arrow, rotate: 180}}
    steps:
      - text: Walk 2 boxes with your finger. Now Pia is in the middle. She faces the zebra.
        figure:
          type: grid
          altText: Pia's path runs from the arrow to the middle box, toward the zebra.
          rows: *zooRows
          legend: *zooLegend
          paths: [[[3, 5], [3, 3]]]
      - text: Turn the map so that Pia walks up. Now her right is your right. Who is on that side?
        figure:
          type: grid
          altText: The map is turned so the arrow points up. The zebra is at the top, the panda on the left and the lion on the right.
          rows: ['__z__', '__.__', 'p...l', '__.__', '__a__']
          legend: {l: {object: lion, rotate: 90}, z: {object: zebra, rotate: 90}, p: {object: panda, rotate: 90}, a: {shape: arrow, rotate: 270}}
          paths: [[[5, 3], [3, 3]]]
        checkpoint:
          options:
            - {text: The panda, feedback: The panda is on her left.}
            - {text: The zebra, feedback: The zebra is straight ahead. Pia has to turn.}
            - {text: The lion, correct: true, feedback: The lion is by her right hand.}
      - text: Turn the map back. Her right turn goes up the page. Pia meets the **lion**.
        figure:
          type: grid
          altText: On the first map, Pia's path goes left to the middle and then up to the lion.
          rows: *zooRows
          legend: *zooLegend
          paths: [[[3, 5], [3, 3], [1, 3]]]
  - gradeBand: 3-5
    stem: Dev and Uma stand back to back on the star. Dev walks 2 squares, turns right, and walks 1 square to the school. Uma walks 1 square, turns left, and walks 2 squares. Where does she arrive?
    figure:
      type: grid
      altText: A 5 by 5 map with a star in the center. The school is 2 right and 1 down. The castle is 1 left and 2 up, the house 1 right and 2 up, the tree 2 left and 1 up, and the tent 1 left and 2 down.
      rows: &townRows ['.c.h.', 'e....', '..*..', '....s', '.t...']
      legend: &townLegend {c: castle, h: house, e: deciduous-tree, s: school, t: tent, '*': yellow star}
    steps:
      - text: You cannot follow Uma until you know which way she faces. Dev's walk tells you. It reaches the school only if he starts toward the right side of the map.
        figure:
          type: grid
          altText: Dev's path goes 2 squares right and 1 down to the school.
          rows: *townRows
          legend: *townLegend
          paths: [&devPath {through: [[3, 3], [3, 5], [4, 5]], color: blue}]
      - text: So Uma walks toward the left side of the map. After her left turn, which way is she going?
        checkpoint:
          options:
            - {text: Down the map, correct: true, feedback: 'Face the way she does, and your left hand points down the map.'}
            - {text: Up the map, feedback: That is the side of her right hand.}
            - {text: Still to the left, feedback: That would be straight ahead for her. A turn always changes her direction.}
      - text: Uma goes 1 square left and 2 squares down the map. She arrives at the **tent**.
        figure:
          type: grid
          altText: Dev's path ends at the school. Uma's path goes 1 square left and 2 down to the tent.
          rows: *townRows
          legend: *townLegend
          paths: [*devPath, {through: [[3, 3], [3, 2], [5, 2]], color: orange}]
  - gradeBand: 3-5
    stem: A robot mower starts on the arrow, facing up. At each beep it rolls 2 squares, turns right, and rolls 1 square. Which letter is it on after 14 beeps?
    figure:
      type: grid
      altText: A 4 by 4 lawn. An arrow in the third row of the left column points up. Clockwise from it, the other edge squares are lettered A to K.
      cell: 54
      rows: &lawnRows ['BCDE', 'A..F', 'm..G', 'KJIH']
      legend: &lawnLegend {m: {shape: arrow, rotate: 270}, A: {note: A}, B: {note: B}, C: {note: C}, D: {note: D}, E: {note: E}, F: {note: F}, G: {note: G}, H: {note: H}, I: {note: I}, J: {note: J}, K: {note: K}}
    steps:
      - text: Fourteen beeps is a lot to trace, so follow a few and watch for a repeat. The first beep takes the mower to C, facing the right side of the map.
        figure:
          type: grid
          altText: The mower's path goes up 2 squares and right 1 square to C.
          cell: 54
          rows: *lawnRows
          legend: *lawnLegend
          paths: [&firstBeep {through: [[3, 1], [1, 1], [1, 2]], color: orange}]
      - text: Where does the second beep take it?
        checkpoint:
          options:
            - {text: E, feedback: 'It rolls 2 squares to E, but it still has to turn and roll 1 more.'}
            - {text: F, correct: true, feedback: 'It rolls to E, and its right turn points it down the map.'}
            - {text: G, feedback: A turn does not move the mower. It rolls only 1 square past E.}
      - text: Every beep draws the same L shape, turned a quarter turn more. After 4 beeps, the mower is back at the start **and** facing up again.
        figure:
          type: grid
          altText: Four L-shaped paths go around the lawn, ending at C, F, I and the start.
          cell: 54
          rows: *lawnRows
          legend: *lawnLegend
          paths:
            - *firstBeep
            - {through: [[1, 2], [1, 4], [2, 4]], color: blue}
            - {through: [[2, 4], [4, 4], [4, 3]], color: orange}
            - {through: [[4, 3], [4, 1], [3, 1]], color: blue}
      - text: Three laps use $3 \times 4 = 12$ beeps. The last $14 - 12 = 2$ beeps take the mower to **F**.
