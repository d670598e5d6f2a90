body: |
  Before you read a bar, find out what it measures. This graph shows all the money in a jar at the end of each day. Thursday's bar is the tallest, but the jar gained the most on Tuesday, where the bars **jump** from \$2 to \$8.

  ### Find the scale

  One space or picture can stand for many things. If its value is missing, use a **difference**. A bar that is 3 spaces taller and has 12 more votes makes each space worth 4, even if the scale does not start at 0.

  The slices of a circle graph total 100%. Two circles can have different totals, so turn slices into counts before comparing them.

  ### Say what one bar means

  - “5 families have 2 pets each” is 5 families, but 10 pets.
  - “So far” and “at least” bars overlap. If 9 children read at least 2 books and 4 read at least 3, then $9 - 4 = 5$ read exactly 2.
  - Add bars only when nothing is counted in two of them.

  ### Why steep means fast

  On a distance-time graph, moving right is time passing, and moving up is distance gained. A steeper line gains more in the same time, so **steepness is speed**. A flat line means no change.

  Between two lines, the up-and-down gap tells how far ahead one is. The sideways gap tells how much earlier it got there.

  Check the labels first. If a graph shows a runner's lead, flat means that both runners have the same speed.

  ### A dot is two numbers

  From a dot, look straight down to the bottom scale for one number, and straight across to the side scale for the other. A dot that is lower and farther left than another has less of both.
figure:
  type: barChart
  altText: The jar holds 2 dollars on Monday, 8 on Tuesday, 10 on Wednesday and 12 on Thursday.
  categories: [Mon, Tue, Wed, Thu]
  values: [2, 8, 10, 12]
  y: {step: 2, label: Dollars in the jar}
widget:
  type: motion
  length: 40
  movers: [{label: Ana, speed: 2}, {label: Ben, start: 12, speed: 2}]
  maxTime: 8
  timeUnit: seconds
  showGraph: true
  adjustable: [time, firstSpeed]
  challenge:
    prompt: This graph shows where two cars are. Go to 4 seconds, then change Ana's speed until the lines meet there.
    success: A faster car draws a steeper line. Where the lines meet, both cars are in the same spot at the same time.
    gap: 0
    time: 4
recognitionCues:
  - The numbers you need are in bars, lines, slices or dots.
  - The scale, a name or a bar is missing.
  - A label says “total so far,” “at least” or “left.”
commonMistakes:
  - Counting each space as 1 without checking the scale.
  - Picking the tallest bar when the question asks for the biggest change or the biggest fraction.
  - Seeing a line as a hill. It shows only what the labels say it shows.
beginnerBody: |
  A graph shows **how many**. A taller bar means more.

  Put your finger on top of a bar. Slide it across to the numbers. There are 3 cats, 5 dogs and 2 rabbits.

  Write down each number first. Then use the story. There are $5 - 3 = 2$ more dogs than cats.
beginnerFigure:
  type: barChart
  altText: A bar graph of 3 cats, 5 dogs and 2 rabbits.
  categories: [{object: cat-face}, {object: dog-face}, {object: rabbit-face}]
  values: [3, 5, 2]
  y: {step: 1, max: 6, label: Pets}
beginnerWidget:
  type: ratioBar
  bars: [{label: Cats, units: 3}, {label: Dogs, units: 3}]
  unitValue: 2
  show: [difference]
  adjustable: [secondUnits]
  challenge:
    prompt: These bars go sideways. Each box is 2 pets. Show 6 more dogs than cats.
    success: The dog bar is just 3 boxes longer. Each box is 2 pets, and $2 + 2 + 2 = 6$.
    second: 12
beginnerRecognitionCues:
  - You see bars with numbers along the side.
  - The names are missing. Try each bar until all the clues fit.
beginnerCommonMistakes:
  - One space is not always 1. Read the numbers on the side.
  - The tallest bar is not always the answer. Read the question again.
examples:
  - gradeBand: 1-2
    stem: The graph shows the animals at a pond. Then 3 ducks fly away. Now how many more ducks are there than frogs?
    figure:
      type: barChart
      altText: A bar graph that counts by twos. It shows 10 ducks, 6 turtles and 4 frogs.
      categories: &pondAnimals [{object: duck}, {object: turtle}, {object: frog}]
      values: [10, 6, 4]
      y: &pondAxis {step: 2, max: 12, label: Animals}
    steps:
      - text: First turn the bars into numbers. How many ducks does the graph show?
        checkpoint:
          options:
            - {text: '5', feedback: 'The bar is 5 spaces tall, but the numbers count by 2s.'}
            - {text: '10', correct: true, feedback: The top of the duck bar lines up with 10.}
            - {text: '12', feedback: That is the top of the graph. Slide across from the top of the bar.}
      - text: Now use the story. After 3 ducks fly away, $10 - 3 = 7$ are left. There are still 4 frogs.
        figure:
          type: barChart
          altText: The graph now shows 7 ducks, 6 turtles and 4 frogs.
          categories: *pondAnimals
          values: [7, 6, 4]
          y: *pondAxis
          showValues: true
      - text: There are $7 - 4 = 3$ more ducks than frogs.
  - gradeBand: 3-5
    stem: The graph shows how many sleds on a hill carry 1, 2 or 3 riders. Its scale starts at 0, but the numbers are missing. Six more sleds carry 2 riders than carry 3. How many riders are there in all?
    figure:
      type: barChart
      altText: The bars for 1, 2 and 3 riders are 3, 5 and 2 spaces tall. The scale has no numbers.
      categories: [1, 2, 3]
      values: [6, 10, 4]
      x: {label: Riders on a sled}
      y: {step: 2, max: 12, label: Sleds, numbers: false}
    steps:
      - text: The clue compares two bars, so it gives away the scale. The bar for 2 riders is 5 spaces tall, and the bar for 3 riders is 2 spaces tall.
      - text: How many sleds does one space stand for?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: 'The 3 extra spaces stand for the 6 extra sleds.'}
            - {text: '3', feedback: That is the number of extra spaces. Share the 6 extra sleds among them.}
            - {text: '6', feedback: 'The 6 extra sleds fill 3 spaces, not just one.'}
      - text: So the bars show 6, 10 and 4 sleds. How many riders does the last bar stand for?
        figure:
          type: barChart
          altText: With the scale filled in, 6 sleds carry 1 rider, 10 carry 2 and 4 carry 3.
          categories: [1, 2, 3]
          values: [6, 10, 4]
          x: {label: Riders on a sled}
          y: {step: 2, max: 12, label: Sleds}
        checkpoint:
          options:
            - {text: '3', feedback: That is the number of riders on just one of those sleds.}
            - {text: '4', feedback: The height counts sleds. Each of them carries 3 riders.}
            - {text: '12', correct: true, feedback: Four sleds with 3 riders each carry $4 \times 3 = 12$.}
      - text: The other bars stand for $6 \times 1 = 6$ and $10 \times 2 = 20$ riders. In all there are $6 + 20 + 12 = 38$ riders.
  - gradeBand: 3-5
    stem: A tortoise walks back and forth on a straight path that starts at its burrow. The graph shows how far it is from the burrow. How many feet does it walk in all?
    figure:
      type: lineChart
      altText: The distance is 0 feet at the start, 30 at 10 minutes, 30 at 20 minutes, 10 at 30 minutes and 50 at 50 minutes.
      points: [[0, 0], [10, 30], [20, 30], [30, 10], [50, 50]]
      x: &tortoiseTime {step: 10, label: Minutes}
      y: &tortoiseDistance {step: 10, max: 60, label: Feet from the burrow}
    steps:
      - text: The graph shows where the tortoise is, not how far it has walked. The walking is in the **changes**, so read the height at each corner.
        figure:
          type: lineChart
          altText: The same graph with its corners labeled 30, 30, 10 and 50 feet.
          points: [[0, 0], [10, 30, 30], [20, 30, 30], [30, 10, 10], [50, 50, 50]]
          x: *tortoiseTime
          y: *tortoiseDistance
      - text: How far does it walk from minute 10 to minute 20?
        checkpoint:
          options:
            - {text: 0 feet, correct: true, feedback: 'It stays 30 feet from the burrow, so it is resting.'}
            - {text: 10 feet, feedback: 'The flat part is 10 minutes long. The bottom scale measures time, not feet.'}
            - {text: 30 feet, feedback: 'That is where it is. The height does not change in those minutes.'}
      - text: The first rise is 30 feet out. The drop is $30 - 10 = 20$ feet back, and that is walking too. The last rise is $50 - 10 = 40$ feet out.
      - text: The tortoise walks $30 + 20 + 40 = 90$ feet.
  - gradeBand: 6-8
    stem: The graph shows the first 50 minutes of a 16-kilometer bike race, in which Joel stops to fix a tire. Both riders keep the speeds they have at the end of the graph. Who wins, and by how many minutes?
    figure:
      type: lineChart
      altText: Ines rides steadily to 10 kilometers at 50 minutes. Joel reaches 4 kilometers at 10 minutes, stays there until 40 minutes, and reaches 8 at 50.
      series:
        - {name: Ines, points: [[0, 0], [50, 10]]}
        - {name: Joel, points: [[0, 0], [10, 4], [40, 4], [50, 8]]}
      x: {step: 10, label: Minutes}
      y: {step: 2, label: Kilometers}
    steps:
      - text: Height shows who is ahead, but steepness shows who is faster. Ines gains 2 km every 10 minutes. Her last 6 km will take 30 minutes, so she finishes at minute 80.
      - text: How far will Joel ride every 10 minutes from now on?
        checkpoint:
          options:
            - {text: 1.6 km, feedback: 'That averages in his long stop. Use only the last piece of his line.'}
            - {text: 4 km, correct: true, feedback: 'From minute 40 to minute 50, his line rises from 4 to 8.'}
            - {text: 8 km, feedback: That is the height of his last point. Speed comes from how much the line rises.}
      - text: Joel has $16 - 8 = 8$ km left, which will take 20 minutes. He finishes at minute 70.
        figure:
          type: lineChart
          altText: Both lines are extended to 16 kilometers. They cross at 60 minutes. Joel finishes at 70 minutes and Ines at 80.
          series:
            - {name: Ines, points: [[0, 0], [80, 16]]}
            - {name: Joel, points: [[0, 0], [10, 4], [40, 4], [70, 16]]}
          x: {step: 10, label: Minutes}
          y: {step: 4, label: Kilometers}
      - text: A lead in minutes is the sideways gap between the lines at 16 km. **Joel** wins by $80 - 70 = 10$ minutes.
  - gradeBand: 6-8
    stem: Each dot shows one basketball player's points in the two halves of a game. Among the players who scored more in the second half than in the first, what was the highest total for the game?
    figure:
      type: lineChart
      altText: Six dots. Their first-half and second-half points are A 2 and 12, B 4 and 6, C 6 and 10, D 8 and 4, E 10 and 2, and F 12 and 8.
      lines: false
      points: [[2, 12, A], [4, 6, B], [6, 10, C], [8, 4, D], [10, 2, E], [12, 8, F]]
      x: &firstHalf {min: 0, max: 14, step: 2, label: First-half points}
      y: &secondHalf {min: 0, max: 14, step: 2, label: Second-half points}
    steps:
      - text: 'Each dot holds two scores, so say one aloud first. Dot B is 4 across and 6 up: 4 points in the first half, then 6 in the second.'
      - text: Which players scored more in the second half?
        checkpoint:
          options:
            - {text: 'A, B and C', correct: true, feedback: Each of these dots is farther up than it is across.}
            - {text: 'A, C and F', feedback: 'Those are the highest dots, but F dropped from 12 points to 8.'}
            - {text: 'D, E and F', feedback: These dots are farther across than up. Across is the first half.}
      - text: Neither axis shows the total, so the highest dot need not win. Add both numbers for each of the three.
        figure:
          type: lineChart
          altText: Only dots A, B and C remain, labeled 2 plus 12, 4 plus 6, and 6 plus 10.
          lines: false
          points: [[2, 12, 2 + 12], [4, 6, 4 + 6], [6, 10, 6 + 10]]
          x: *firstHalf
          y: *secondHalf
      - text: A scored 14 and B scored 10. The highest total is C's, with $6 + 10 = 16$ points.
