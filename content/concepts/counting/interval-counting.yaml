body: |
  Five **posts** in a row have only four **gaps** between them. Length comes from the gaps. With the posts 3 meters apart, this fence is $4 \times 3 = 12$ meters long, not 15.

  ### Why one is left over

  Pair each post with the gap on its right. The last post has no partner, so a row has one more post than gaps. With three separate rows, three posts are left over.

  ### Check the ends

  - With a post at **both ends**, 5 posts make 4 gaps.
  - In a **ring**, the last gap leads back to the first post, so 5 posts make 5 gaps.
  - With a post at **neither end**, there is an extra gap. That is why 5 cuts make 6 pieces.

  ### Numbers and people are posts

  From 12 to 20 there are $20 - 12 = 8$ gaps. That means 9 numbers counting both ends, and 7 numbers **between** them.

  For bigger steps, divide. Counting by 3s from 12 to 30 goes up by 18. That is $18 \div 3 = 6$ gaps, so there are 7 numbers.

  With 4 people ahead of you and 2 behind, your line has $4 + 1 + 2 = 7$.

  ### Calculate with gaps

  Change posts into gaps first. If climbing from floor 1 to floor 3 takes 20 seconds, each gap takes 10. Floor 6 is 5 gaps up, so it takes 50 seconds.

  A bus parked beside exactly 4 posts of a long fence is at least 3 gaps long, but less than 5.
figure:
  type: geometry
  altText: A fence of five numbered posts. Each of its four gaps is 3 meters, and the whole fence is 12 meters.
  shapes:
    - {rect: [0, 0.6, 3, 1.3], fill: cream, label: 3 m}
    - {rect: [3, 0.6, 3, 1.3], fill: cream, label: 3 m}
    - {rect: [6, 0.6, 3, 1.3], fill: cream, label: 3 m}
    - {rect: [9, 0.6, 3, 1.3], fill: cream, label: 3 m}
    - {rect: [-0.2, 0, 0.4, 2.6], fill: purple, round: 0.15}
    - {rect: [2.8, 0, 0.4, 2.6], fill: purple, round: 0.15}
    - {rect: [5.8, 0, 0.4, 2.6], fill: purple, round: 0.15}
    - {rect: [8.8, 0, 0.4, 2.6], fill: purple, round: 0.15}
    - {rect: [11.8, 0, 0.4, 2.6], fill: purple, round: 0.15}
    - {text: 1, at: [0, 2.6], side: n}
    - {text: 2, at: [3, 2.6], side: n}
    - {text: 3, at: [6, 2.6], side: n}
    - {text: 4, at: [9, 2.6], side: n}
    - {text: 5, at: [12, 2.6], side: n}
    - {dimension: [[0, 0], [12, 0]], label: 12 m, side: s}
widget:
  type: pairGraph
  mode: row
  count: 3
  gapLength: 4
  challenge:
    prompt: These posts are 4 meters apart. Guess how many a 28-meter fence needs, then build it.
    success: Dividing gives $28 \div 4 = 7$ gaps. The fence needs 8 posts, one before each gap and one to finish.
    length: 28
recognitionCues:
  - Trees, lamps, floors or beeps are evenly spaced.
  - Something is cut into pieces, or has breaks between its parts.
  - The problem says “between,” “from … through” or “5th in line.”
commonMistakes:
  - Multiplying the spacing by the number of posts instead of the number of gaps.
  - Subtracting the ends of a range and forgetting to add 1.
  - Adding or subtracting 1 out of habit. Sketch a tiny case and look at its ends.
beginnerBody: |
  Here are 4 trees in a row. A bunny sits in each **gap**. There are only 3 bunnies.

  A row has **one less** gap than trees. Fence **posts** work the same way.

  Cuts are like gaps. Cut a stick 3 times and you get 4 pieces. A loop is different. Its first cut only opens it.
beginnerFigure:
  type: scene
  altText: Four trees in a row, with a bunny in each of the three gaps.
  ground: true
  rows:
    - [&tallTree {object: evergreen-tree, scale: 1.6}, rabbit, *tallTree, rabbit, *tallTree, rabbit, *tallTree]
beginnerWidget:
  type: pairGraph
  mode: cuts
  count: 1
  challenge:
    prompt: Five kids each want one piece. How many cuts do you need?
    success: Just 4 cuts make 5 pieces. The last cut makes two pieces at once.
    result: 5
beginnerRecognitionCues:
  - Things stand in a row, with something between them.
  - Someone cuts a string or a stick.
beginnerCommonMistakes:
  - Do not count a gap after the last one in a row.
  - The kids **between** two friends do not include the two friends.
examples:
  - gradeBand: 1-2
    stem: Some houses stand in a row. Mia's house is second. Leo's is last. There are 2 houses between theirs. One tree grows in each gap of the row. How many trees are there?
    steps:
      - text: Draw the row and number it. Mia's house is number 2. The houses between are 3 and 4.
        figure:
          type: scene
          altText: Houses numbered 1 to 4, and then the row goes on. House 2 is Mia's.
          size: 40
          rows:
            - [{object: house, caption: 1}, {object: house, caption: "2\nMia"}, {object: house, caption: 3}, {object: house, caption: 4}, …]
      - text: What number is Leo's house?
        checkpoint:
          options:
            - {text: '4', feedback: House 4 is one of the houses between. Leo's comes after it.}
            - {text: '5', correct: true, feedback: His house is last. So there are 5 houses.}
      - text: How many gaps do 5 houses in a row have?
        checkpoint:
          options:
            - {text: '4', correct: true, feedback: A row has one less gap than houses.}
            - {text: '5', feedback: There is no gap after the last house.}
      - text: Each gap has one tree. There are **4** trees.
        figure:
          type: scene
          altText: Five houses with four trees between them. Mia's house is second and Leo's is last.
          rows:
            - [house, evergreen-tree, {object: house, caption: Mia}, evergreen-tree, house, evergreen-tree, house, evergreen-tree, {object: house, caption: Leo}]
  - gradeBand: 1-2
    stem: Five kids sit in a ring. Three dogs sit in a row. Dad puts one ball in each gap of the ring and the row. How many balls does he use?
    figure:
      type: geometry
      altText: Five kids sit in a ring. Beside them, three dogs sit in a row.
      shapes:
        - &ringRug {circle: [0, 0], r: 1.7, fill: light, color: gray}
        - &firstKid {object: girl-medium, at: [0, 1.7], size: 1.1}
        - &secondKid {object: boy-dark, at: [1.62, 0.53], size: 1.1}
        - &thirdKid {object: girl-light, at: [1, -1.38], size: 1.1}
        - &fourthKid {object: boy-medium, at: [-1, -1.38], size: 1.1}
        - &fifthKid {object: girl-dark, at: [-1.62, 0.53], size: 1.1}
        - {rect: [2.8, -0.8, 4.8, 1.6], round: 0.3, fill: light, color: none}
        - {object: dog-face, at: [3.6, 0], size: 1.1}
        - {object: dog-face, at: [5.2, 0], size: 1.1}
        - {object: dog-face, at: [6.8, 0], size: 1.1}
    steps:
      - text: Start with the row. The 3 dogs have only 2 gaps.
        figure:
          type: scene
          altText: Three dogs in a row, with a ball in each of the two gaps.
          size: 38
          rows:
            - [dog-face, soccer-ball, dog-face, soccer-ball, dog-face]
      - text: Now go around the ring. How many gaps do the 5 kids have?
        checkpoint:
          options:
            - {text: '4', feedback: That is for a row. A ring has one more gap. It goes from the last kid back to the first.}
            - {text: '5', correct: true, feedback: A ring has no ends. A gap comes after every kid.}
      - text: The ring needs 5 balls. The row needs 2. Dad uses $5 + 2 = 7$ balls.
        figure:
          type: geometry
          altText: Five kids in a ring, with a ball in each of the five gaps.
          shapes:
            - *ringRug
            - *firstKid
            - *secondKid
            - *thirdKid
            - *fourthKid
            - *fifthKid
            - {object: soccer-ball, at: [1, 1.38], size: 0.6}
            - {object: soccer-ball, at: [1.62, -0.53], size: 0.6}
            - {object: soccer-ball, at: [0, -1.7], size: 0.6}
            - {object: soccer-ball, at: [-1.62, -0.53], size: 0.6}
            - {object: soccer-ball, at: [-1, 1.38], size: 0.6}
  - gradeBand: 3-5
    stem: A beaver chews 3 logs into 14 pieces in all. Each cut goes through one log and takes 4 minutes. She rests for 2 minutes between cuts. How many minutes does the job take?
    steps:
      - text: Time is spent on cuts and rests, not on pieces. Sketch one way to make the 14 pieces.
        figure:
          type: barModel
          altText: Three logs, cut into 6, 5 and 3 pieces.
          bars:
            - {parts: 6, fill: cream}
            - {parts: 5, fill: cream}
            - {parts: 3, fill: cream}
          total: 14 pieces
      - text: How many cuts does she make?
        checkpoint:
          options:
            - {text: '11', correct: true, feedback: 'Every log has one fewer cut than pieces, so there are $14 - 3 = 11$.'}
            - {text: '13', feedback: That is true for one long log. Each of the 3 logs saves a cut.}
            - {text: '14', feedback: The last piece of a log needs no cut of its own.}
      - text: Now the 11 cuts are the posts, and the rests are the gaps between them. She rests 10 times.
      - text: The cuts take $11 \times 4 = 44$ minutes and the rests take $10 \times 2 = 20$. The job takes $44 + 20 = 64$ minutes.
  - gradeBand: 3-5
    stem: A straight path runs 15 meters from a gate to a pond. It joins a 40-meter path around the pond. Lanterns stand every 5 meters along both paths, with one at the gate and one where the paths meet. How many lanterns are there?
    figure:
      type: geometry
      altText: A straight path of 15 meters leads from a gate to a round pond that is 40 meters around.
      points: &pondPoints {o: [0, 0], join: [-6.37, 0], gate: [-21.37, 0]}
      shapes:
        - {circle: o, r: 6.37, fill: light, label: 40 m around}
        - {line: gate join}
        - {dimension: gate join, label: 15 m, side: s}
        - {text: Gate, at: [-21.37, 0.4], side: n}
        - {dots: gate join}
    steps:
      - text: A ring and a row follow different rules, so take them one at a time. The ring has $40 \div 5 = 8$ gaps.
      - text: How many lanterns stand around the pond?
        checkpoint:
          options:
            - {text: '7', feedback: 'Each gap starts at a lantern, and there are 8 gaps.'}
            - {text: '8', correct: true, feedback: A ring has as many posts as gaps.}
            - {text: '9', feedback: 'The last gap ends at the first lantern, which is already counted.'}
      - text: The straight path has $15 \div 5 = 3$ gaps, so it has 4 lanterns. The one at the pond is already counted, which leaves 3 new ones.
        figure:
          type: geometry
          altText: Eight lanterns stand around the pond, and three more lead to the gate.
          points: *pondPoints
          shapes:
            - {circle: o, r: 6.37, fill: light}
            - {line: gate join}
            - {circle: {polar: [6.37, 180]}, r: 1.2, fill: white, label: 1}
            - {circle: {polar: [6.37, 135]}, r: 1.2, fill: white, label: 2}
            - {circle: {polar: [6.37, 90]}, r: 1.2, fill: white, label: 3}
            - {circle: {polar: [6.37, 45]}, r: 1.2, fill: white, label: 4}
            - {circle: {polar: [6.37, 0]}, r: 1.2, fill: white, label: 5}
            - {circle: {polar: [6.37, 315]}, r: 1.2, fill: white, label: 6}
            - {circle: {polar: [6.37, 270]}, r: 1.2, fill: white, label: 7}
            - {circle: {polar: [6.37, 225]}, r: 1.2, fill: white, label: 8}
            - {circle: [-11.37, 0], r: 1.2, fill: cream, color: orange, label: 1}
            - {circle: [-16.37, 0], r: 1.2, fill: cream, color: orange, label: 2}
            - {circle: gate, r: 1.2, fill: cream, color: orange, label: 3}
      - text: There are $8 + 3 = 11$ lanterns.
  - gradeBand: 6-8
    stem: The evenly spaced houses along a canal are numbered 114, 118, 122, and so on. Paddling steadily, Imani takes 6 minutes to get from the first house to number 150, and 16 more minutes to reach the last. How many houses are there?
    steps:
      - text: Time depends on gaps, not on houses. The numbers rise by 4 for each gap, so she covers $(150 - 114) \div 4 = 9$ gaps in 6 minutes.
        figure:
          type: numberLine
          altText: House numbers from 114 to 150 in steps of 4. The ten houses have nine gaps.
          min: 114
          max: 150
          step: 4
          labels: [114, 126, 138, 150]
          points: [114, 118, 122, 126, 130, 134, 138, 142, 146, 150]
          jumps: [{from: 114, to: 150, text: 9 gaps in 6 minutes}]
      - text: That is 3 gaps every 2 minutes, so the next 16 minutes cover $8 \times 3 = 24$ gaps.
      - text: The two stretches have 9 gaps and 24 gaps. Which sum counts the houses?
        checkpoint:
          options:
            - {text: $9 + 24$, feedback: That counts the gaps. The row has a house at both ends.}
            - {text: $10 + 25$, feedback: 'House 150 ends one stretch and starts the other, so this counts it twice.'}
            - {text: $9 + 24 + 1$, correct: true, feedback: 'Join the gaps first, then change back to houses once.'}
      - text: The 33 gaps lie between **34** houses.
  - gradeBand: 6-8
    stem: A ribbon has 21 evenly spaced dots along its top edge and 16 along its bottom edge. Both rows have a dot at each end. Felix cuts straight across the ribbon at every dot except those at the ends. How many pieces does he get?
    steps:
      - text: Some top and bottom dots line up and share a cut. To find them, switch to gaps. The top has 20 and the bottom has 15.
      - text: Wherever two dots line up, the pattern starts over. Those places split the ribbon into equal sections, each with a whole number of top gaps and of bottom gaps. How many sections are there?
        checkpoint:
          options:
            - {text: '1', feedback: 'The dot counts 21 and 16 share no factor above 1, but lengths depend on the gaps.'}
            - {text: '5', correct: true, feedback: 'The greatest number that divides both 20 and 15 is 5.'}
            - {text: '6', feedback: 'The dots line up in 6 places, counting both ends. The sections lie between those.'}
      - text: One section has 4 top gaps and 3 bottom gaps. Inside it are $3 + 2 = 5$ cuts, which make 6 pieces.
        figure:
          type: geometry
          altText: One section of ribbon. Three cuts at top dots and two cuts at bottom dots make six pieces.
          shapes:
            - {rect: [0, 0, 12, 3], fill: light}
            - {line: [[3, 0], [3, 3]], dashed: true, color: purple}
            - {line: [[6, 0], [6, 3]], dashed: true, color: purple}
            - {line: [[9, 0], [9, 3]], dashed: true, color: purple}
            - {line: [[4, 0], [4, 3]], dashed: true, color: orange}
            - {line: [[8, 0], [8, 3]], dashed: true, color: orange}
            - {dots: [[0, 3], [3, 3], [6, 3], [9, 3], [12, 3]], color: purple}
            - {dots: [[0, 0], [4, 0], [8, 0], [12, 0]], color: orange}
            - {text: One of the 5 sections, at: [6, -0.4], side: s}
      - text: He also cuts between the sections, so he gets $5 \times 6 = 30$ pieces.
