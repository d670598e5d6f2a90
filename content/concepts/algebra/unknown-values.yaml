body: |
  A box or a picture can hide a number, and **the same picture always hides the same number**. Here two turtles make 12, so a turtle is 6. Use that in the next line, and the bee must be 4.

  ### Pick a line to start

  Look for a line with only one kind of picture. When you find its number, write it on every copy of that picture.

  If no line is that easy, list the numbers that fit one line. Then **test** them in the others. The right numbers make every line true.

  ### Why you can cross out

  The equals sign says that two sides are worth the same. Take the same amount from both, and they still match.

  $$\triangle + \triangle + \bigstar = \bigstar + 14$$

  Cross out a star on each side. Two triangles make 14, so each is 7.

  ### Compare lines, or join them

  $$\begin{aligned} \heartsuit + \bigcirc + \bigcirc &= 13 \\ \heartsuit + \bigcirc &= 8 \end{aligned}$$

  The top line has one extra circle, and its total is 5 more. So a circle is 5.

  You can also **join** two lines by adding them. Together, these two say that 2 hearts and 3 circles make $13 + 8 = 21$.

  ### Swap in something equal

  A group can act as one number. If $\triangle \times \heartsuit$ is 12, then $\triangle \times \heartsuit \times 2$ is 24. You did not need either picture's number.

  And if one star equals two hearts, you may write two hearts in place of any star.
figure:
  type: scene
  altText: Turtle plus turtle equals 12. Turtle plus bee equals 10. Every turtle is marked 6, and the bee is marked 4.
  rows:
    - [turtle 6, +, turtle 6, =, 12]
    - [turtle 6, +, honeybee 4, =, 10]
widget:
  type: balance
  scales:
    - {left: {boxes: 2, balls: 1}, right: {weight: 11}}
    - {left: {boxes: 1, balls: 1}, right: {weight: 7}}
  challenge:
    prompt: Find the numbers for the box and the ball that make both scales level.
    success: The first scale has one extra box and 4 more in all. So a box is 4, which leaves 3 for the ball.
    balanced: true
recognitionCues:
  - Pictures, shapes or empty boxes stand where numbers should be.
  - The same picture shows up in more than one line.
  - Two lines look almost alike but have different totals.
commonMistakes:
  - Giving one picture the number that belongs to two or three of them together.
  - Stopping when one line works. Check your numbers in every line.
  - Answering with the first picture you found when the question asks for another.
beginnerBody: |
  **The same picture hides the same number.**

  Two turtles make 6. So each turtle is 3. Then the bee must be 2.

  You can **join** two lines. The top two make $6 + 5 = 11$ in all.

  A frog is added on both sides of $=$. Cross both frogs off.

  Stuck? Try a number and check it.
beginnerFigure:
  type: scene
  altText: Turtle plus turtle equals 6. Turtle plus bee equals 5. The two pairs joined make 11. Frog plus bee equals frog plus 2, with both frogs crossed off. Turtles are marked 3 and bees 2.
  align: center
  rows:
    - [turtle 3, +, turtle 3, =, 6]
    - [turtle 3, +, honeybee 2, =, 5]
    - [{group: [2 turtle], in: loop, columns: 2}, +, {group: [turtle, honeybee], in: loop, columns: 2}, =, 11]
    - [{object: frog, crossed: true}, +, honeybee 2, =, {object: frog, crossed: true}, +, 2]
beginnerWidget:
  type: balance
  scales: [{left: {boxes: 2, weight: 1}, right: {weight: 9}}]
  max: 9
  challenge:
    prompt: Both boxes hide the same number. Find it to make the sides match.
    success: Each box hides 4, because $4 + 4 + 1 = 9$.
    balanced: true
beginnerRecognitionCues:
  - A picture or a box sits where a number should be.
  - You see the same picture more than once.
beginnerCommonMistakes:
  - Do not give the same picture two different numbers.
  - Check every line, not just one.
examples:
  - gradeBand: 1-2
    stem: Every cookie hides the same number. What number does the cupcake hide?
    figure:
      type: scene
      altText: Cookie plus cookie equals 5 plus 3. Cupcake minus cookie equals 3.
      rows:
        - [cookie, +, cookie, =, 5, +, 3]
        - [cupcake, '-', cookie, =, 3]
    steps:
      - text: Start with the line that has only cookies. Its other side makes $5 + 3 = 8$.
      - text: Two cookies make 8. What is one cookie?
        checkpoint:
          options:
            - {text: '4', correct: true, feedback: 'The cookies match, and $4 + 4 = 8$.'}
            - {text: '5', feedback: 'Then both cookies are 5, and they make 10.'}
            - {text: '8', feedback: That is both cookies together.}
      - text: Write 4 on every cookie. What number take away 4 leaves 3?
        figure:
          type: scene
          altText: The same two lines, with every cookie marked 4.
          rows:
            - [cookie 4, +, cookie 4, =, 5, +, 3]
            - [cupcake, '-', cookie 4, =, 3]
        checkpoint:
          options:
            - {text: '1', feedback: You take 4 away from the cupcake. So it must be more than 4.}
            - {text: '7', correct: true, feedback: 'Put the 4 back: $3 + 4 = 7$.'}
      - text: 'Check it: $7 - 4 = 3$. The cupcake hides **7**.'
  - gradeBand: 1-2
    stem: Toys that look the same hide the same number. What number does the kite hide?
    figure:
      type: scene
      altText: Kite plus ball equals 9. Kite plus ball plus ball equals 12.
      rows:
        - [kite, +, basketball, =, 9]
        - [kite, +, basketball, +, basketball, =, 12]
    steps:
      - text: Look for what is the same. Both lines have a kite and a ball. Those two make 9.
        figure:
          type: scene
          altText: In both lines, a ring holds a kite and a ball. The second line has one more ball.
          rows:
            - [{group: [kite, basketball], in: loop, columns: 2}, =, 9]
            - [{group: [kite, basketball], in: loop, columns: 2}, +, basketball, =, 12]
      - text: One more ball turns 9 into 12. What is the ball?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'The extra ball adds 3, since $9 + 3 = 12$.'}
            - {text: '4', feedback: 'Do not count the 9. Count on from it: 10, 11, 12.'}
            - {text: '6', feedback: Two 6s make 12. That leaves nothing for the kite.}
      - text: The kite and 3 make 9, and $9 - 3 = 6$. The kite hides **6**.
        figure:
          type: scene
          altText: The two lines with every kite marked 6 and every ball marked 3.
          rows:
            - [kite 6, +, basketball 3, =, 9]
            - [kite 6, +, basketball 3, +, basketball 3, =, 12]
  - gradeBand: 1-2
    stem: Both lines are true. What number does the sun hide?
    figure:
      type: scene
      altText: Sun plus tulip equals 11. Sun minus tulip equals 5.
      rows:
        - [sun, +, tulip, =, 11]
        - [sun, '-', tulip, =, 5]
    steps:
      - text: Many pairs make 11, so try one. Let the sun be 6 and the tulip be 5.
      - text: The second line gives $6 - 5 = 1$. We need 5. What should we try next?
        checkpoint:
          options:
            - {text: A bigger tulip, feedback: Taking away more leaves even less.}
            - {text: A bigger sun, correct: true, feedback: The two numbers must be farther apart.}
      - text: 'Try 7 and 4: $7 - 4 = 3$. That is closer. Try 8 and 3: $8 - 3 = 5$.'
      - text: Now both lines are true. The sun hides **8**.
        figure:
          type: scene
          altText: The two lines with each sun marked 8 and each tulip marked 3.
          rows:
            - [sun 8, +, tulip 3, =, 11]
            - [sun 8, '-', tulip 3, =, 5]
  - gradeBand: 1-2
    stem: All three lines are true. What number does the cat hide?
    figure:
      type: scene
      altText: Cat plus dog equals 5. Cat plus frog equals 7. Dog plus frog equals 8.
      rows:
        - [cat-face, +, dog-face, =, 5]
        - [cat-face, +, frog, =, 7]
        - [dog-face, +, frog, =, 8]
    steps:
      - text: No line has only cats. So **join** the top two lines. Put all four animals together.
        figure:
          type: scene
          altText: A cat and a dog make 5. A cat and a frog make 7. The total of both pairs is unknown.
          rows:
            - [{group: [cat-face, dog-face], in: loop, columns: 1, caption: '5'}, +, {group: [cat-face, frog], in: loop, columns: 1, caption: '7'}, =, '?']
      - text: What do these four animals make in all?
        checkpoint:
          options:
            - {text: '4', feedback: There are 4 animals. Add the numbers that they hide.}
            - {text: '7', feedback: That is just one line. Add the other line too.}
            - {text: '12', correct: true, feedback: The two lines make $5 + 7 = 12$.}
      - text: Make new pairs. They still make 12 in all. The last line says that the dog and the frog make 8.
        figure:
          type: scene
          altText: The same four animals in new pairs make 12. One pair is two cats. The other pair, the dog and the frog, makes 8.
          rows:
            - [{group: [2 cat-face], in: loop, columns: 1, caption: '?'}, +, {group: [dog-face, frog], in: loop, columns: 1, caption: '8'}, =, 12]
      - text: The two cats make the rest, $12 - 8 = 4$. So one cat hides **2**.
  - gradeBand: 3-5
    stem: Each kind of animal stands for its own number. What number does the duck stand for?
    figure:
      type: scene
      altText: A koala and two owls make 19. Two koalas and an owl make 17. A koala, an owl and a duck make 20.
      rows:
        - [koala, +, owl, +, owl, =, 19]
        - [koala, +, koala, +, owl, =, 17]
        - [koala, +, owl, +, duck, =, 20]
    steps:
      - text: The duck sits with one koala and one owl. So you only need to know what that pair makes.
      - text: Join the first two lines. They hold 3 koalas and 3 owls, which make $19 + 17 = 36$.
        figure:
          type: scene
          altText: Three pairs of a koala and an owl make 36. One such pair and a duck make 20.
          rows:
            - [{group: [koala, owl], in: loop, columns: 1, count: 3}, =, 36]
            - [{group: [koala, owl], in: loop, columns: 1}, +, duck, =, 20]
      - text: What do one koala and one owl make together?
        checkpoint:
          options:
            - {text: '6', feedback: That shares 36 among 6 animals. Share it among 3 pairs.}
            - {text: '12', correct: true, feedback: 'There are 3 equal pairs, and $36 \div 3 = 12$.'}
            - {text: '18', feedback: 'You joined 2 lines, but they hold 3 pairs.'}
      - text: Put 12 in place of the pair in the last line. The duck stands for $20 - 12 = 8$.
  - gradeBand: 3-5
    stem: All the tents hide one number, and all the trees hide another. What number belongs in the box?
    figure:
      type: scene
      altText: Tree plus 4 equals tent. Tent plus tent plus tree equals 26. Tent times tree is unknown.
      rows:
        - [evergreen-tree, +, 4, =, tent]
        - [tent, +, tent, +, evergreen-tree, =, 26]
        - [tent, ×, evergreen-tree, =, '?']
    steps:
      - text: No line has just one kind of picture, so make one. The top line lets you swap any tent for a tree and 4.
      - text: Swap both tents in the middle line. What makes 26 now?
        checkpoint:
          options:
            - {text: 2 trees and 8, feedback: That is just the two tents. The line had a tree already.}
            - {text: 3 trees and 4, feedback: Each of the two tents brings its own 4.}
            - {text: 3 trees and 8, correct: true, feedback: The tents bring two more trees and two 4s.}
      - text: Three trees make $26 - 8 = 18$. So a tree is $18 \div 3 = 6$, and a tent is $6 + 4 = 10$.
        figure:
          type: scene
          altText: The three lines with every tree marked 6 and every tent marked 10.
          rows:
            - [evergreen-tree 6, +, 4, =, tent 10]
            - [tent 10, +, tent 10, +, evergreen-tree 6, =, 26]
            - [tent 10, ×, evergreen-tree 6, =, '?']
      - text: The number in the box is $10 \times 6 = 60$.
