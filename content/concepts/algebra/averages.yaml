body: |
  The **average**, or **mean**, is what each one gets when a total is shared equally. Towers of 1, 6, 2 and 7 blocks use 16 blocks in all. Level them, and each is $16 \div 4 = 4$ blocks tall.

  ### Turn means into totals

  $$\text{total} = \text{mean} \times \text{count}$$

  Totals are safe to add and subtract. If three scores average 8 and a fourth lifts the average to 9, the total went from 24 to 36. The fourth score was 12.

  Changes work the same way. Raising the mean of 5 numbers by 2 takes $5 \times 2 = 10$ more in the total. Adding 2 to every number does exactly that.

  ### Why the mean is a balance point

  Leveling only moves blocks. Every block taken from a tall tower fills a hole in a short one. So **the amounts above the mean equal the amounts below it**. In the picture, 5 blocks above fill 5 holes below.

  That is why a new value equal to the mean leaves the mean where it is. It is also why evenly spaced numbers have their mean halfway between the first and the last.

  ### Combining groups

  Three children average 10 years old, and one adult is 30. The mean is not 20. Add the totals, then divide by everyone:

  $$\frac{3 \times 10 + 30}{4} = 15$$

  The mean lands **closer to the bigger group**. Here it is 5 above the children's mean and 15 below the adult's age. With 3 times as many children, the adult must be 3 times as far away.

  If two groups overlap, adding their totals counts the shared members twice.
figure:
  type: panels
  altText: Towers of 1, 6, 2 and 7 blocks have five blocks above a dashed line at height 4. Those five blocks move into the holes, making four towers of 4.
  between: arrow
  panels:
    - type: grid
      rows: ['___y', '_y_y', '_y_y', '_#_#', '_#_#', '_###', '####']
      legend: {y: yellow}
      folds: [[[3, 0], [3, 4]]]
      bottom: [1, 6, 2, 7]
    - type: grid
      rows: ['____', '____', '____', 'y#y#', 'y#y#', 'y###', '####']
      legend: {y: yellow}
      bottom: [4, 4, 4, 4]
widget:
  type: mean
  values: [8, 4, 5, 1, 7]
  challenge:
    prompt: The dashed line marks the mean. Move blocks until all the towers are level.
    success: The 5 blocks above the mean filled the 5 holes below it. The middle tower was at the mean from the start.
    level: true
recognitionCues:
  - The problem says "average", "mean" or "shared equally".
  - A value is added, removed or changed, and the mean moves.
  - You know the means of some groups and need the mean or size of another.
commonMistakes:
  - Averaging two averages when the groups have different sizes.
  - Dividing by the old count after someone joins or leaves.
  - Leaving a zero out of the count. It adds nothing, but it still takes a share.
  - Counting the bars of a graph instead of the people or things that they stand for.
examples:
  - gradeBand: 3-5
    stem: Five lambs in a pen have an average weight of 20 pounds. One lamb leaves, and a 70-pound sheep walks in. Now the average is 31 pounds. How heavy is the lamb that left?
    steps:
      - text: An average does not tell any one weight, but it does tell the total. At first the pen holds $5 \times 20 = 100$ pounds.
      - text: What is the total weight in the pen at the end?
        checkpoint:
          options:
            - {text: 111 pounds, feedback: 'The average rose by 11, so the total rose by 11 for each of the 5 animals.'}
            - {text: 155 pounds, correct: true, feedback: 'There are still 5 animals, and $5 \times 31 = 155$.'}
            - {text: 186 pounds, feedback: That counts 6 animals. One lamb left.}
      - text: If no lamb had left, the total would be $100 + 70 = 170$ pounds. The missing weight is the missing lamb.
        figure:
          type: barModel
          altText: The lambs' 100 pounds and the sheep's 70 pounds match the 155 pounds in the pen and the unknown lamb.
          bars:
            - {parts: [{size: 100, text: lambs 100}, {size: 70, text: sheep 70, fill: blue}]}
            - {parts: [{size: 155, text: in the pen 155}, {size: 15, text: '?', dashed: true}]}
      - text: The lamb that left weighs $170 - 155 = 15$ pounds.
  - gradeBand: 3-5
    stem: Jun reads 10 pages of a mystery every day, until the last day, when he reads 28. His average for the whole book is 13 pages a day. How many days does the book take him?
    steps:
      - text: Without the number of days you cannot find the total, so use the balance. The last day is $28 - 13 = 15$ pages above the average.
        figure:
          type: numberLine
          altText: On a number line, 10 is 3 below the average of 13, and 28 is 15 above it.
          min: 9
          max: 29
          labels: [10, 13, 28]
          points: [13]
          jumps: [{from: 13, to: 10, text: −3}, {from: 13, to: 28, text: '+15'}]
      - text: Each 10-page day is 3 below the average. How many of those days do the 15 extra pages fill up?
        checkpoint:
          options:
            - {text: '5', correct: true, feedback: 'Each day needs 3 pages, and $15 \div 3 = 5$.'}
            - {text: '12', feedback: 'That takes away 3 just once. Every one of the days needs 3 pages.'}
      - text: Count the last day too. The book takes $5 + 1 = 6$ days.
        figure:
          type: table
          altText: Five days of 10 pages are each 3 below the average. One day of 28 pages is 15 above it.
          header: column
          rows:
            - [Pages, 10, 10, 10, 10, 10, {text: 28, fill: yellow}]
            - [Gap, −3, −3, −3, −3, −3, {text: '+15', fill: yellow}]
  - gradeBand: 6-8
    stem: A judge types one diver's score as 81 instead of 18. This makes the mean of all the scores 57 instead of 50. What is the mean score of the other divers?
    steps:
      - text: You need the number of divers, and the slip reveals it. It adds $81 - 18 = 63$ to the total but only 7 to the mean.
      - text: How many divers are there?
        checkpoint:
          options:
            - {text: '7', feedback: That is each diver's share of the extra 63 points.}
            - {text: '8', feedback: 'The extra points are shared by everyone, including the diver with the mistyped score.'}
            - {text: '9', correct: true, feedback: 'The 63 extra points make 7 for each diver, and $63 \div 7 = 9$.'}
      - text: The true total is $9 \times 50 = 450$. The other 8 divers scored $450 - 18 = 432$ of that.
      - text: Their mean score is $432 \div 8 = 54$.
  - gradeBand: 6-8
    stem: A ferry carries only cars and trucks. The cars have a mean length of 4 meters, the trucks 11 meters, and all the vehicles together 6 meters. There are 12 more cars than trucks. How many vehicles are on the ferry?
    steps:
      - text: No count is given, so balance around the overall mean. On average, a car is 2 meters below it and a truck is 5 above.
        figure:
          type: numberLine
          altText: Cars at 4 are 2 below the mean of 6. Trucks at 11 are 5 above it.
          min: 3
          max: 12
          labels: [{at: 4, text: "4\ncars"}, {at: 6, text: "6\nall"}, {at: 11, text: "11\ntrucks"}]
          points: [6]
          jumps: [{from: 6, to: 4, text: −2}, {from: 6, to: 11, text: '+5'}]
      - text: Which group balances exactly?
        checkpoint:
          options:
            - {text: 2 cars and 5 trucks, feedback: That is 4 below and 25 above. The kind closer to the mean must be the bigger group.}
            - {text: 5 cars and 2 trucks, correct: true, feedback: The cars are 10 below in all and the trucks are 10 above.}
            - {text: 11 cars and 4 trucks, feedback: 'That matches their total lengths. Match their distances from 6 instead.'}
      - text: So the load splits into groups of 7 vehicles, each with 3 more cars than trucks. A lead of 12 takes $12 \div 3 = 4$ groups.
      - text: The ferry carries $4 \times 7 = 28$ vehicles.
