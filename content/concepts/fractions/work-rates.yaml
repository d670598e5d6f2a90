body: |
  Ava can paint a fence in 3 hours, and Ben needs 6. In **one hour**, Ava paints $\frac{1}{3}$ of it and Ben paints $\frac{1}{6}$. Together that is half of the fence, so they finish in 2 hours.

  ### Why rates add

  A **rate** is the work done in one hour or one minute. Helpers share the same hour, and the boards that they paint pile up. So their rates add, while their times do not.

  It works backward too. Take one worker's rate from the team's rate, and the others' rate is left.

  ### Give the job a size

  To avoid fractions, pick a size that every time divides. For workers who need 10 and 15 minutes, call the job 30 boxes. They pack 3 and 2 boxes a minute, so together they take $30 \div 5 = 6$ minutes.

  ### Drains work against you

  A drain or a leak undoes work, so **subtract** its rate. With 7 liters a minute flowing in and 4 flowing out, a tub gains only 3. In all, what was poured in equals what stayed plus what drained.

  ### Check who is working

  - If someone joins or leaves, split the job into **stages**, each with its own rate.
  - If every item must pass through both workers, the **slower** one sets the pace. If washing a pot takes 1 minute and drying it takes 2, the dryer waits only for the first pot. Five pots take $1 + 5 \times 2 = 11$ minutes.
  - If an item cannot be shared, use the team's rate to get close. Then hand out the last items one by one.
figure:
  type: barModel
  altText: A fence has 6 equal parts. In one hour Ava paints 2 parts and Ben paints 1, so both together paint 3 parts, or half of it.
  bars:
    - {name: Ava, parts: 3, shaded: 1, length: 6, braces: [{text: 1 hour, to: 1, above: true}]}
    - {name: Ben, parts: 6, shaded: 1, length: 6}
    - name: Both
      parts: [{size: 2, text: 1/3, fill: shade}, {text: 1/6, fill: yellow}, {size: 3, fill: white}]
      braces: [{text: 1st hour, to: 2}, {text: 2nd hour, from: 2}]
widget:
  type: tank
  fillTimes: [5, 20]
  maxTime: 5
  timeStep: 0.5
  challenge:
    prompt: One tap fills the tank in 5 minutes, and the other in 20. Guess how long they need together, then run the time until it is full.
    success: Each minute adds $\frac{1}{5} + \frac{1}{20} = \frac{1}{4}$ of the tank, so it takes 4 minutes. Even a slow helper beats working alone.
    filled: 1
recognitionCues:
  - You are told how long each person or machine takes alone.
  - A helper joins or leaves partway through a job.
  - Something fills and empties at the same time.
commonMistakes:
  - Adding or averaging the times. A team is quicker than its fastest member.
  - Stopping at the rate. Doing $\frac{2}{5}$ of a job each hour takes $\frac{5}{2}$ hours.
  - Using the team's rate for a stage when only one person was working.
examples:
  - gradeBand: 3-5
    stem: Hugo can rake a yard in 20 minutes, and Bea can rake it in 30. They start together, but after 6 minutes Hugo leaves for practice. How many more minutes does Bea need to finish?
    steps:
      - text: Give the job a size that both 20 and 30 divide. Call it 60 piles of leaves. Each minute, Hugo rakes $60 \div 20 = 3$ piles and Bea rakes $60 \div 30 = 2$.
        figure:
          type: table
          header: both
          altText: Hugo needs 20 minutes and rakes 3 piles a minute. Bea needs 30 minutes and rakes 2 piles a minute.
          rows:
            - ['', Minutes, "Piles a\nminute"]
            - [Hugo, 20, 3]
            - [Bea, 30, 2]
      - text: How many piles are done when Hugo leaves?
        checkpoint:
          options:
            - {text: '5', feedback: That is one minute of work. They rake together for 6 minutes.}
            - {text: '18', feedback: That is only Hugo's share. Bea was raking too.}
            - {text: '30', correct: true, feedback: 'Together they rake 5 piles a minute, and $6 \times 5 = 30$.'}
      - text: That leaves $60 - 30 = 30$ piles for the second stage, when the rate drops to Bea's 2 piles a minute.
        figure:
          type: barModel
          altText: Six minutes of 5 piles each fill half of the job. The other 30 piles are left for Bea.
          bars:
            - parts: [{size: 5, text: 5, count: 6}, {size: 2, count: 15, fill: yellow}]
              braces: [{text: 60 piles, above: true}, {text: 5 a minute, to: 6}, {text: 2 a minute, from: 6}]
      - text: Bea needs $30 \div 2 = 15$ more minutes.
  - gradeBand: 3-5
    stem: Tess blows up a balloon every 20 seconds. With her uncle's help, 35 balloons are ready in 5 minutes. How many minutes would her uncle need to blow up 48 balloons alone?
    steps:
      - text: Only rates can be added or subtracted, so turn everything into balloons per minute. The team makes $35 \div 5 = 7$ each minute.
      - text: How many of those 7 does Tess make?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'A minute is 60 seconds, and $60 \div 20 = 3$.'}
            - {text: '$3\frac{1}{2}$', feedback: 'That is half of them, but the two need not be equally fast. Use her 20 seconds.'}
      - text: Her uncle makes the rest, $7 - 3 = 4$ balloons each minute.
        figure:
          type: barModel
          altText: Of the 7 balloons made in one minute, Tess makes 3 and her uncle makes 4.
          bars:
            - parts: [{object: balloon, count: 3, fill: light}, {object: balloon, count: 4, fill: cream}]
              braces: [{text: 1 minute, above: true}, {text: Tess, to: 3}, {text: Uncle, from: 3}]
      - text: Alone, he would need $48 \div 4 = 12$ minutes.
  - gradeBand: 6-8
    stem: Three snowplows, A, B and C, clear a runway together in 10 minutes. Without C, it takes 12 minutes. Without A, it takes 15. How long would B take alone?
    steps:
      - text: Times cannot be subtracted, but rates can. Call the runway 60 strips, since 10, 12 and 15 all divide 60.
        figure:
          type: table
          altText: All three plows clear 6 strips a minute. A and B clear 5. B and C clear 4.
          rows:
            - [Plows, Minutes, "Strips a\nminute"]
            - [A + B + C, 10, 6]
            - [A + B, 12, 5]
            - [B + C, 15, 4]
      - text: Losing C drops the rate from 6 to 5, so C clears 1 strip a minute. How many does B clear?
        checkpoint:
          options:
            - {text: '2', feedback: 'That is $6 - 4$, the rate that is lost without A.'}
            - {text: '3', correct: true, feedback: 'B and C clear 4 together, and $4 - 1 = 3$.'}
            - {text: '4', feedback: That is B and C together. Take away the share of C.}
      - text: Alone, B would take $60 \div 3 = 20$ minutes.
  - gradeBand: 6-8
    stem: A hose fills a trough at a steady rate. After 4 minutes, an elephant starts drinking steadily. The graph shows the water until the hose is turned off. How many more minutes does the elephant need to empty the trough?
    figure:
      type: lineChart
      altText: The water rises to 40 liters at 4 minutes, then more slowly to 60 liters at 9 minutes.
      points: [[0, 0], [4, 40], [9, 60]]
      x: {step: 1, max: 9, label: Minutes}
      y: {step: 10, max: 60, label: Liters}
    steps:
      - text: The bend in the graph splits the story into stages. In the first, only the hose works, so it pours $40 \div 4 = 10$ liters a minute.
      - text: In the second stage, the water rises 20 liters in 5 minutes. How many liters a minute does the elephant drink?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'The hose pours 10 and only 4 stay, so the elephant drinks $10 - 4 = 6$.'}
            - {text: '4', feedback: That is what the trough gains after the elephant has had its share.}
            - {text: '14', feedback: 'The water still rises, so the elephant drinks less than the hose pours.'}
      - text: With the hose off, the 60 liters fall by 6 each minute. The elephant needs $60 \div 6 = 10$ more minutes.
        figure:
          type: lineChart
          altText: After 9 minutes the water falls steadily from 60 liters, reaching zero at 19 minutes.
          points: [[0, 0], [4, 40], [9, 60, hose off], [19, 0]]
          x: {step: 2, max: 20, label: Minutes}
          y: {step: 10, max: 70, label: Liters}
  - gradeBand: 6-8
    stem: Cookies slide out of a bakery's oven at a steady rate and pile up until Pia ices them. She works steadily too. If she starts at 9:00, she catches up at 9:18. If she starts at 9:06, she catches up at 9:27. When did the cookies begin to pile up?
    steps:
      - text: No amounts are given, so say that the oven makes 1 tray a minute. With the late start, Pia finishes 9 minutes later, so she has iced 9 more trays.
      - text: She works 18 minutes with the early start, and $27 - 6 = 21$ with the late one. How many trays does she ice each minute?
        checkpoint:
          options:
            - {text: '1', feedback: That is the oven's rate. At that rate she would never catch up.}
            - {text: '$1\frac{1}{2}$', feedback: 'That shares the 9 trays among the 6 minutes that she missed. Use the extra minutes that she works.'}
            - {text: '3', correct: true, feedback: 'The 9 extra trays take her $21 - 18 = 3$ extra minutes.'}
      - text: With the early start she ices $18 \times 3 = 54$ trays. Only 18 of them come out while she works, so $54 - 18 = 36$ were waiting at 9:00.
        figure:
          type: barModel
          altText: With the early start, Pia ices 36 waiting trays and 18 new ones, 54 in all. With the late start she ices those and 9 more.
          bars:
            - {name: Early, parts: [{size: 36, text: 36, fill: shade}, {size: 18, text: 18, fill: yellow}], braces: [{text: waiting, to: 1, above: true}, {text: new, from: 1, above: true}]}
            - {name: Late, parts: [{size: 36, text: 36, fill: shade}, {size: 18, text: 18, fill: yellow}, {size: 9, text: 9, fill: orange}]}
      - text: The oven needed 36 minutes to make those trays. The cookies began to pile up at **8:24**.
