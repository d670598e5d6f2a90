body: |
  When you cannot tell who is lying, **suppose** an answer and test it. Kit, Bo or Cy hid the remote, and exactly one of the sentences "Bo did" and "Kit didn't" is true. Try each child in turn, and only Cy fits.

  ### A lie is a clue too

  Flip a false sentence, and you have a true one.

  - If "more than 5" is false, the number is **5 or less**.
  - If "every sock is red" is false, **at least one** is not red. That sock is a **counterexample**.
  - If "no sock is red" is false, at least one is red.

  ### Why supposing works

  A sentence is true or false, with no third choice. Suppose it is true, and follow what that forces. If you reach something impossible, a **contradiction**, it must be false. If both choices lead to the same fact, that fact is certain.

  Finish by checking every speaker. Each liar's sentence must come out false, and everyone else's true.

  ### Compare two sentences

  "It is odd" and "it is even" are **opposites**, so exactly one is true.

  If "it is less than 10" is true, then "it is less than 20" is true too. So if only one of those two is true, it has to be the second.

  ### If-then sentences

  "If it rains, then I wear boots" is a promise. It is broken in just one way: rain and no boots. An if-then sentence is false only when its **first part is true and its second part is false**. On a dry day, it counts as true.
figure:
  type: table
  altText: If Kit hid it, both sentences are false. If Bo hid it, both are true. If Cy hid it, the first is false and the second is true. Cy's row is highlighted.
  rows:
    - [Suppose, '"Bo did"', '"Kit didn''t"']
    - [Kit hid it, 'False', 'False']
    - [Bo hid it, 'True', 'True']
    - [{text: Cy hid it, fill: yellow}, {text: 'False', fill: yellow}, {text: 'True', fill: yellow}]
widget:
  type: arrangement
  items: [Yak, Elk, Fox, Owl]
  slots: [1st, 2nd, 3rd, 4th]
  clues:
    - {text: '"Fox beat Owl" is a lie.', rule: before, item: Owl, other: Fox}
    - {text: '"Elk beat Fox" is a lie.', rule: before, item: Fox, other: Elk}
    - {text: '"Yak was first or last" is a lie.', rule: notAt, item: Yak, positions: [1, 4]}
    - {text: '"Yak finished next to Elk" is a lie.', rule: notNextTo, item: Yak, other: Elk}
  challenge:
    prompt: A crow told four lies about a race. Find the order that makes all four of its sentences false.
    success: Each lie flipped into a true clue. Someone who always lies tells you as much as someone who never does.
    complete: true
recognitionCues:
  - Some speakers always tell the truth, and others always lie.
  - You know how many sentences are true, but not which ones.
  - A sentence with "every," "no" or "if" turns out to be false.
commonMistakes:
  - Flipping "more than 5" into "less than 5." It could be exactly 5.
  - Flipping "all" into "none." One exception is enough.
  - Testing a guess against only some of the sentences.
  - Calling an if-then sentence false when its "if" part did not happen.
examples:
  - gradeBand: 3-5
    stem: |
      A goblin always lies. He says three things about his lunch. Which plate is his?

      - "Every fruit on my plate is an apple."
      - "I have more than 3 fruits."
      - "I have no apples."
    figure:
      type: scene
      altText: Plate A has 3 apples. Plate B has 2 apples and a banana. Plate C has an apple, a banana and 2 pears. Plate D has 3 pears.
      rows:
        - [{group: &plateA [3 red-apple], in: plate, caption: A}, &plateB {group: [2 red-apple, banana], in: plate, caption: B}]
        - &lowerPlates [{group: &plateC [red-apple, banana, 2 pear], in: plate, caption: C}, {group: &plateD [3 pear], in: plate, caption: D}]
    steps:
      - text: Flip each lie into a true clue. What does the first lie tell you?
        checkpoint:
          options:
            - {text: He has no apples, feedback: That goes too far. One banana among his apples already makes "every" false.}
            - {text: Some fruit is not an apple, correct: true, feedback: One other fruit is all it takes.}
      - text: Plate A has only apples, so cross it out.
        figure:
          type: scene
          altText: Plate A is crossed out.
          rows:
            - [&crossedPlateA {group: *plateA, in: plate, caption: A, crossed: true}, *plateB]
            - *lowerPlates
      - text: The second lie means that he has 3 fruits **or fewer**. That crosses out C, but not B.
      - text: The third lie means that he has at least one apple, which crosses out D. His plate is **B**.
        figure:
          type: scene
          altText: Plates A, C and D are crossed out. Plate B is left.
          rows:
            - [*crossedPlateA, *plateB]
            - [{group: *plateC, in: plate, caption: C, crossed: true}, {group: *plateD, in: plate, caption: D, crossed: true}]
  - gradeBand: 3-5
    stem: |
      Each door hides an owl, who always tells the truth, or a fox, who always lies. Who is behind each door?

      - Door 1 says, "Door 2 hides a fox."
      - Door 2 says, "Doors 1 and 3 hide the same kind of animal."
      - Door 3 says, "Door 1 hides a fox."
    figure:
      type: scene
      altText: Three closed doors, numbered 1, 2 and 3, each with a question mark below it.
      rows:
        - &doors [door 1, door 2, door 3]
        - ['?', '?', '?']
    steps:
      - text: You cannot trust anyone yet, so suppose door 1 hides a fox. Its sentence is a lie, so door 2 hides an owl. That owl is right, so door 3 hides a fox too.
        figure:
          type: scene
          altText: A trial with a fox at door 1, an owl at door 2 and a fox at door 3.
          rows: [*doors, [fox, owl, fox]]
      - text: Door 3 says, "Door 1 hides a fox." What does that tell you about this try?
        checkpoint:
          options:
            - {text: The try fails, correct: true, feedback: A fox would be telling the truth. That is a contradiction.}
            - {text: The try works, feedback: 'The sentence is true, but look at who says it. Foxes always lie.'}
      - text: So door 1 hides an owl. You can believe it, so door 2 hides a fox. Door 3 called the owl a fox, which is a lie.
      - text: The doors hide **an owl, a fox and a fox**. Doors 1 and 3 are different, so the fox at door 2 lied, just as it should.
        figure:
          type: scene
          altText: An owl is at door 1. Foxes are at doors 2 and 3.
          rows: [*doors, [owl, fox, fox]]
  - gradeBand: 3-5
    stem: Four friends guess how many pounds a puppy weighs. Its weight is a whole number, and exactly one guess is right. How much does the puppy weigh?
    figure:
      type: table
      altText: Ada guesses more than 8. Bo guesses more than 11. Cy guesses less than 11. Di guesses less than 9.
      rows: [[Friend, Guess], [Ada, More than 8], [Bo, More than 11], [Cy, Less than 11], [Di, Less than 9]]
    steps:
      - text: There are many weights to test, so compare the guesses instead. If two of them cannot both be wrong, the one right guess is in that pair.
      - text: Which two friends cannot both be wrong?
        checkpoint:
          options:
            - {text: Bo and Cy, feedback: Their guesses leave out exactly 11 pounds.}
            - {text: Ada and Bo, feedback: A 5-pound puppy would make them both wrong.}
            - {text: Ada and Di, correct: true, feedback: 'A weight that is not more than 8 is less than 9.'}
      - text: So Ada or Di has the one right guess. That makes Bo and Cy both wrong.
        figure:
          type: table
          altText: Bo's and Cy's guesses are marked wrong. Ada's and Di's have question marks.
          rows: [[Friend, Guess, Result], [Ada, More than 8, '?'], [Bo, More than 11, {text: Wrong, fill: yellow}], [Cy, Less than 11, {text: Wrong, fill: yellow}], [Di, Less than 9, '?']]
      - text: The weight is not more than 11 and not less than 11. The puppy weighs **11 pounds**, and only Ada is right.
  - gradeBand: 6-8
    stem: |
      A working robot always tells the truth, and a faulty one always lies. Four robots are asked how many of the four are faulty. Which ones are?

      - A: "An odd number."
      - B: "At least 2."
      - C: "All 4."
      - D: "Fewer than 4."
    steps:
      - text: Every answer is about one number, so suppose each value of it in turn. Mark the answers true (T) or false (F).
        figure:
          type: table
          altText: With 0 faulty, A, B and C are false. With 1, B and C are false. With 2, A and C. With 3, only C. With 4, A and D.
          header: both
          rows:
            - [Faulty, A, B, C, D]
            - [0, F, F, F, T]
            - [1, T, F, F, T]
            - [2, F, T, F, T]
            - [3, T, T, F, T]
            - [4, F, T, T, F]
      - text: Each faulty robot gives one false answer. Which row agrees with itself?
        checkpoint:
          options:
            - {text: 1 faulty, feedback: 'That row has two false answers, so it needs two faulty robots.'}
            - {text: 2 faulty, correct: true, feedback: It supposes two faulty robots and has exactly two false answers.}
            - {text: 3 faulty, feedback: That row has three **true** answers. Count the false ones.}
      - text: Every other row contradicts itself. In the row that is left, the false answers come from **A and C**, so they are the faulty robots.
        figure:
          type: table
          altText: The rows for 0 to 4 faulty robots have 3, 2, 2, 1 and 2 lies. Only the row for 2 matches.
          header: both
          rows:
            - [Faulty, A, B, C, D, Lies]
            - [0, F, F, F, T, 3]
            - [1, T, F, F, T, 2]
            - [{text: 2, fill: yellow}, {text: F, fill: yellow}, T, {text: F, fill: yellow}, T, {text: 2, fill: yellow}]
            - [3, T, T, F, T, 1]
            - [4, F, T, T, F, 2]
  - gradeBand: 6-8
    stem: |
      An elevator is stuck at one of the floors 1 to 12. The first statement about its floor number is **false**, and the other two are true. Where is it stuck?

      1. If it is even, then it is above 8.
      2. If it is a multiple of 4, then it is a multiple of 3.
      3. If it is above 5, then it is odd.
    steps:
      - text: Start with the false statement, because an if-then can fail in only one way. What does it tell you about the floor?
        checkpoint:
          options:
            - {text: It is even and 8 or lower, correct: true, feedback: 'The first part happened, and the second part failed.'}
            - {text: It is odd and 8 or lower, feedback: 'The statement promises nothing about odd floors, so they cannot make it false.'}
            - {text: It is odd and above 8, feedback: 'That would break the reverse statement, "If it is above 8, then it is even."'}
      - text: That leaves 2, 4, 6 and 8. Statement 2 is true. Which floors does it rule out?
        figure:
          type: scene
          altText: Four elevator buttons numbered 2, 4, 6 and 8.
          rows: [[light circle 2, light circle 4, light circle 6, light circle 8]]
        checkpoint:
          options:
            - {text: '2, 4 and 8', feedback: '2 is not a multiple of 4, so the statement asks nothing of it.'}
            - {text: 2 and 6, feedback: The statement does not say that the floor **is** a multiple of 4.}
            - {text: 4 and 8, correct: true, feedback: 'Each is a multiple of 4 but not of 3, which would make the statement false.'}
      - text: Floor 6 is above 5 but not odd, so it would make statement 3 false.
      - text: The elevator is at **floor 2**. Statements 2 and 3 are true there, because their first parts never happen.
        figure:
          type: scene
          altText: Button 2 is lit. Buttons 4, 6 and 8 are crossed out.
          rows: [[yellow circle 2, {shape: circle, fill: light, text: 4, crossed: true}, {shape: circle, fill: light, text: 6, crossed: true}, {shape: circle, fill: light, text: 8, crossed: true}]]
