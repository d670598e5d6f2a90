body: |
  Pick one marble without looking. The bigger the share of black marbles, the more **likely** you are to get black. With no black marbles it is **impossible**, and with only black marbles it is **certain**.

  ### Why counting works

  Your hand cannot tell the marbles apart, so every marble has the same chance. A color with more marbles has more ways to be picked. Two colors with the same count are **equally likely**.

  Count only what can still be picked. Taking white marbles out makes black more likely, even though you add no black ones.

  ### Test every case

  List all the equally likely cases: every card, every pair or every position. Then check each one.

  - Certain: all of them work.
  - Likely: more than half work.
  - Fifty-fifty: exactly half work.
  - Unlikely: some work, but fewer than half.
  - Impossible: none of them works.

  One case that fails is enough to spoil "certain."

  ### When the ways are not equal

  A big part of a spinner beats a small part. Cut the picture into equal pieces before you count.

  When a path keeps splitting in two, pretend that 4 or 8 travelers set out. Send half each way at every fork, and see where the most end up.
figure:
  type: scene
  altText: Five jars of four marbles. Black is impossible with 0 black marbles, unlikely with 1, fifty-fifty with 2, likely with 3 and certain with 4.
  rows:
    - - {group: [4 white circle], in: jar, columns: 2, caption: Impossible}
      - {group: [black circle, 3 white circle], in: jar, columns: 2, caption: Unlikely}
      - {group: [2 black circle, 2 white circle], in: jar, columns: 2, caption: Fifty-fifty}
    - - {group: [3 black circle, white circle], in: jar, columns: 2, caption: Likely}
      - {group: [4 black circle], in: jar, columns: 2, caption: Certain}
widget:
  type: marbleBag
  purple: 4
  yellow: 4
  green: 3
  adjustable: [yellow, green]
  challenge:
    prompt: Make purple fifty-fifty without adding any purple marbles.
    success: All the other marbles together now match the 4 purple ones. Taking others away made purple more likely.
    likelihood: even
recognitionCues:
  - Someone picks without looking, spins or rolls.
  - The question says certain, impossible or most likely.
  - You must compare chances, but you do not need a number.
commonMistakes:
  - Calling something certain when it is only very likely.
  - Calling something impossible when there is one way for it to happen.
  - Counting parts that are not the same size.
  - Counting things that are already gone or out of reach.
beginnerBody: |
  Shut your eyes and pick one fruit. Will it be an apple?

  All apples? It is **certain**. It must happen.

  Mostly apples? It is **likely**. You could still get a pear.

  No apples? It is **impossible**. It cannot happen.

  Count each kind. The kind with the most is the **most likely**.
beginnerFigure:
  type: scene
  altText: An apple is certain from a bag of 4 apples, likely from a bag of 3 apples and a pear, and impossible from a bag of 4 pears.
  rows:
    - - {group: [4 red-apple], in: bag, columns: 2, caption: Certain}
      - {group: [3 red-apple, pear], in: bag, columns: 2, caption: Likely}
      - {group: [4 pear], in: bag, columns: 2, caption: Impossible}
beginnerWidget:
  type: marbleBag
  purple: 2
  yellow: 3
  adjustable: [yellow]
  challenge:
    prompt: Make it **certain** that you pick purple.
    success: Only purple is left. With even one yellow, you could not be sure.
    likelihood: certain
beginnerRecognitionCues:
  - Someone picks without looking.
  - You see the word likely, certain or impossible.
beginnerCommonMistakes:
  - Likely does not mean certain. Check every one.
  - On a spinner, one big part can beat many small parts.
examples:
  - gradeBand: 1-2
    stem: Kit spins the arrow one time. Which animal is it most likely to stop on?
    figure:
      type: spinner
      altText: Half of a spinner shows a frog. The other half has four small equal parts, three with a fish and one with a bee.
      sectors: [{object: frog, size: 4}, &fish {object: fish}, *fish, &bee {object: honeybee}, *fish]
    steps:
      - text: The fish has the most parts. But the parts are not the same size. So cut the big part into small ones.
      - text: How many small parts fit in the frog's part?
        checkpoint:
          options:
            - {text: '2', feedback: The frog has half of the spinner. Count the parts in the other half.}
            - {text: '3', feedback: The other half has 3 fish and a bee too.}
            - {text: '4', correct: true, feedback: Each half holds 4 small parts.}
      - text: Now the frog has 4 parts. The fish has 3, and the bee has 1. The **frog** is most likely.
        figure:
          type: spinner
          altText: The spinner cut into eight equal parts, with four frogs, three fish and one bee.
          sectors: [&frog {object: frog}, *frog, *frog, *frog, *fish, *fish, *bee, *fish]
  - gradeBand: 1-2
    stem: A pony walks along the arrows. When the path splits, the pony is just as likely to go each way. Which is more likely, a carrot or an apple? Or are they the same?
    figure:
      type: graph
      altText: The pony's path splits in two. One way ends at a carrot. The other way splits again, and both of those paths end at an apple.
      directed: true
      nodes: &ponyNodes
        S: {at: [0, 2], object: horse-face}
        C: {at: [4, 3.2], object: carrot}
        F: {at: [2, 1], outline: dot}
        A: {at: [4, 1.7], object: red-apple}
        B: {at: [4, 0.2], object: red-apple}
      edges: [[S, C], [S, F], [F, A], [F, B]]
    steps:
      - text: Some paths split more, so do not just count snacks. Pretend 4 ponies go. At the first split, 2 go each way.
        figure:
          type: graph
          altText: Two ponies take the path to the carrot, and two take the path to the second split.
          directed: true
          nodes: *ponyNodes
          edges: [[S, C, 2], [S, F, 2], [F, A], [F, B]]
      - text: Two ponies get to the dot. How many go on to **each** apple?
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: The 2 ponies split up. One goes each way.}
            - {text: '2', feedback: Only 2 ponies get to the dot. They cannot both go both ways.}
      - text: So 2 ponies get a carrot, and $1 + 1 = 2$ get an apple. The chances are **the same**.
        figure:
          type: graph
          altText: Two ponies reach the carrot, and one reaches each apple.
          directed: true
          nodes: *ponyNodes
          edges: [[S, C, 2], [S, F, 2], [F, A, 1], [F, B, 1]]
  - gradeBand: 3-5
    stem: Jude shakes two of these four coins out of his bank. Any two are equally likely. A sticker costs 12¢. Is it impossible, unlikely, likely or certain that the two coins are enough?
    figure:
      type: scene
      altText: Four coins worth 1, 5, 10 and 25 cents.
      rows: [[orange coin 1¢, gray coin 5¢, gray coin 10¢, gray coin 25¢]]
    steps:
      - text: Two coins fall, so the cases to test are pairs. How many different pairs are there?
        checkpoint:
          options:
            - {text: '4', feedback: That is the number of coins. The 1¢ coin alone is in 3 pairs.}
            - {text: '6', correct: true, feedback: 'The 1¢ coin is in 3 pairs, the 5¢ coin is in 2 more, and 1 pair is left.'}
            - {text: '12', feedback: 1¢ with 5¢ is the same pair as 5¢ with 1¢.}
      - text: List the pairs in order, and mark each total that is at least 12¢.
        figure:
          type: table
          altText: The six pairs total 6, 11, 26, 15, 30 and 35 cents. The last four are enough.
          rows:
            - [Coins, Total, 'Enough?']
            - [1 + 5, 6¢, 'No']
            - [1 + 10, 11¢, 'No']
            - [1 + 25, 26¢, &enough {text: 'Yes', fill: yellow}]
            - [5 + 10, 15¢, *enough]
            - [5 + 25, 30¢, *enough]
            - [10 + 25, 35¢, *enough]
      - text: Four of the 6 pairs work. That is more than half, but not all. It is **likely** that Jude has enough.
  - gradeBand: 3-5
    stem: A teacher picks one of the dates June 1 to June 30 from a hat. Asha wins a pencil if the date has a digit 2. Ben wins one if it is a multiple of 3. Who is more likely to win?
    steps:
      - text: Every date has the same chance, so count each child's winning dates. Ben has every third date, which is $30 \div 3 = 10$ dates.
        figure:
          type: calendar
          altText: A June calendar with the ten multiples of 3 circled.
          title: June
          firstDay: Sun
          days: 30
          circled: &multiplesOfThree [3, 6, 9, 12, 15, 18, 21, 24, 27, 30]
      - text: How many dates have a digit 2?
        checkpoint:
          options:
            - {text: '3', feedback: 'The dates 2, 12 and 22 end in 2. A date can also start with 2.'}
            - {text: '12', correct: true, feedback: 'They are 2, 12 and the ten dates from 20 to 29.'}
            - {text: '13', feedback: 'The date 22 has two 2s, but it is only one slip in the hat.'}
      - text: Asha has the 12 shaded dates, and Ben has only the 10 circled ones. **Asha** is more likely to win.
        figure:
          type: calendar
          altText: Asha's twelve dates are shaded, and Ben's ten are circled.
          title: June
          firstDay: Sun
          days: 30
          circled: *multiplesOfThree
          shaded: [2, 12, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29]
