body: |
  Take rods of lengths 8 and 12. The longest piece that fits exactly into both is 4, their **greatest common factor** (GCF). Laid end to end, 8s and 12s first line up at 24, their **least common multiple** (LCM).

  ### Which one do you need?

  Use the GCF when something must **fit into** your numbers, like the longest hop that lands on them all.

  Use the LCM when your numbers must **build up** to something, like the next time two bells ring together. Then the pattern repeats: 8s and 12s line up at 24, 48, 72 and so on.

  ### Why primes give both

  Write each number as a product of primes.

  $$\begin{aligned} 8 &= 2 \times 2 \times 2 \\ 12 &= 2 \times 2 \times 3 \end{aligned}$$

  A common factor can use only what both numbers have. So the GCF takes the **smaller** count of each prime: two 2s and no 3.

  A common multiple must contain each number. So the LCM takes the **larger** count: three 2s and one 3.

  ### Take the GCF out

  Write $8 = 4 \times 2$ and $12 = 4 \times 3$. The leftover parts, 2 and 3, share no prime, or the GCF would be greater.

  The LCM is the GCF times both leftover parts: $4 \times 2 \times 3 = 24$. So for two numbers, the GCF times the LCM equals their product.

  ### Look at the gap

  A common factor also divides the **difference** of two numbers, or of any multiples of them. The GCF of 91 and 98 must divide 7, so there is very little to test.
figure:
  type: panels
  altText: Rods of 8 and 12 are cut into pieces of 4. Below, three rods of 8 and two rods of 12 both reach 24.
  columns: 1
  panels:
    - type: geometry
      caption: GCF = 4
      shapes:
        - {rect: [0, 2.6, 4, 2.2], fill: shade, label: 4}
        - {rect: [4, 2.6, 4, 2.2], fill: shade, label: 4}
        - {rect: [0, 0, 4, 2.2], fill: yellow, label: 4}
        - {rect: [4, 0, 4, 2.2], fill: yellow, label: 4}
        - {rect: [8, 0, 4, 2.2], fill: yellow, label: 4}
        - {text: 8, at: [0, 3.7], side: w}
        - {text: 12, at: [0, 1.1], side: w}
    - type: geometry
      caption: LCM = 24
      shapes:
        - {rect: [0, 2.6, 8, 2.2], fill: shade, label: 8}
        - {rect: [8, 2.6, 8, 2.2], fill: shade, label: 8}
        - {rect: [16, 2.6, 8, 2.2], fill: shade, label: 8}
        - {rect: [0, 0, 12, 2.2], fill: yellow, label: 12}
        - {rect: [12, 0, 12, 2.2], fill: yellow, label: 12}
widget:
  type: hundredChart
  count: 60
  divisors: [6, 4]
  adjustable: [secondDivisor]
  challenge:
    prompt: The multiples of 6 and 4 first meet at 12. Change the 4 so that they first meet at 24.
    success: 6 and 8 share a factor of 2, so they meet at 24, well before $6 \times 8 = 48$.
    lcm: 24
recognitionCues:
  - Two things repeat at different intervals, and you need to know when they line up.
  - Several amounts are split into the largest equal pieces or the most identical groups.
  - You are given a GCF or an LCM and must find the numbers.
commonMistakes:
  - Multiplying two numbers to get their LCM. That works only when they share no prime.
  - Choosing the LCM because the question says "fewest". The fewest pieces come from the greatest common factor.
  - Stopping at a common factor that is not the greatest. Check that the leftover parts share no prime.
examples:
  - gradeBand: 3-5
    stem: Oren saws two planks, 42 inches and 70 inches long, into shelves that are all the same length. He wastes no wood and saws one piece at a time. What is the fewest cuts he can make?
    figure:
      type: barModel
      altText: Two planks, 42 inches and 70 inches long.
      bars:
        - {parts: [{size: 42, text: 42}]}
        - {parts: [{size: 70, text: 70}]}
    steps:
      - text: Fewer cuts mean longer shelves. The longest length that fits exactly into both planks is their GCF. In primes, $42 = 2 \times 3 \times 7$ and $70 = 2 \times 5 \times 7$.
      - text: How long is each shelf?
        checkpoint:
          options:
            - {text: 7 inches, feedback: 'That fits both planks, but they share a 2 as well.'}
            - {text: 14 inches, correct: true, feedback: Both numbers have a 2 and a 7.}
            - {text: 210 inches, feedback: That is the LCM. A shelf cannot be longer than its plank.}
      - text: The planks give $42 \div 14 = 3$ and $70 \div 14 = 5$ shelves. Each plank needs one cut fewer than its number of shelves.
        figure:
          type: barModel
          altText: The planks are cut into 3 and 5 shelves of 14 inches.
          bars:
            - {parts: [{count: 3, text: 14}]}
            - {parts: [{count: 5, text: 14}]}
      - text: Oren makes $2 + 4 = 6$ cuts.
  - gradeBand: 3-5
    stem: Two toy trains leave a station together on separate loops. One takes 18 seconds for a lap, and the other takes 24. A bell rings whenever they come back at the same moment. How many times does it ring in 5 minutes?
    steps:
      - text: One train is back at every multiple of 18, and the other at every multiple of 24. So count by 24s until you reach a multiple of 18.
      - text: After how many seconds does the bell first ring?
        checkpoint:
          options:
            - {text: '6', feedback: That is the GCF. Neither train has finished a lap yet.}
            - {text: '42', feedback: 'That adds the lap times, but 42 is a multiple of neither.'}
            - {text: '72', correct: true, feedback: That is 4 laps of 18 and 3 laps of 24.}
      - text: Then everything starts over, so the bell rings at 72, 144, 216, 288 and 360 seconds.
        figure:
          type: barModel
          altText: Four laps of 18 seconds and three laps of 24 seconds both take 72 seconds.
          bars:
            - {parts: [{count: 4, size: 18, text: 18}]}
            - {parts: [{count: 3, size: 24, text: 24}], braces: [{text: 72 seconds}]}
      - text: Five minutes is only $5 \times 60 = 300$ seconds. The bell rings **4 times**.
  - gradeBand: 6-8
    stem: The numbers of teeth on two gears have a GCF of 6 and an LCM of 360. What is the fewest teeth that the gears can have together?
    steps:
      - text: Take the GCF out, and call the numbers $6m$ and $6n$. The LCM is then $6 \times m \times n$, so $m \times n = 60$.
      - text: A pair with a fixed product has a smaller sum when its numbers are closer. Which is the best pair for $m$ and $n$?
        checkpoint:
          options:
            - {text: 4 and 15, feedback: 'That pair is allowed, but a closer one is allowed too.'}
            - {text: 5 and 12, correct: true, feedback: It is the closest pair that shares no prime.}
            - {text: 6 and 10, feedback: 'They share a 2. Gears of 36 and 60 teeth have a GCF of 12.'}
      - text: Put the GCF back. The gears have $6 \times 5 = 30$ and $6 \times 12 = 72$ teeth.
        figure:
          type: venn
          altText: The numbers 30 and 72 share the factor 6. The leftover part of 30 is 5, and that of 72 is 12.
          sets: ['30', '72']
          regions: {A: 5, AB: 6, B: 12}
      - text: Together they have $30 + 72 = 102$ teeth.
  - gradeBand: 6-8
    stem: The LCM of Tavi's locker number and 24 is 360. The GCF of her locker number and 56 is 4. What is her locker number?
    steps:
      - text: Both clues work one prime at a time, so factor everything. The locker number divides 360, so it can use only 2s, 3s and 5s.
        figure:
          type: table
          altText: 24 is 2 cubed times 3. 360 is 2 cubed times 3 squared times 5. 56 is 2 cubed times 7.
          header: column
          rows: [[24, 2³ × 3], [360, 2³ × 3² × 5], [56, 2³ × 7]]
      - text: The LCM has two 3s, and 24 has one. How many 3s does the locker number have?
        checkpoint:
          options:
            - {text: Exactly two, correct: true, feedback: 'The LCM takes the larger count, so one number must have both 3s.'}
            - {text: Exactly one, feedback: 'The counts do not add. With one 3 in each number, the LCM has just one.'}
      - text: It must supply the 5 as well. But 24 already has all three 2s, so the first clue allows anything from zero to three 2s.
      - text: Now use the GCF, which takes the smaller count. It is 4, with two 2s, although 56 has three, so the locker number has exactly two.
      - text: The locker number is $2^2 \times 3^2 \times 5 = 180$.
