/** Things that students buy, each with its category. */
import { labelled } from './word-lists.js';

const SINGULARS = labelled({
  food: `acai, appetizer, bagel, banh, bbq, benedict, bento, bibimbap, biscuit, bowl, breakfast,
    brownie, brunch, burger, burrito, cake, calzone, candy, cheeseburger, chip, chowder, churro,
    combo, cone, cookie, crepe, croissant, crunchwrap, cupcake, curry, dessert, dining, dinner,
    donut, doughnut, dumpling, enchilada, entree, falafel, food, footlong, fries, froyo, gelato,
    guac, guacamole, gum, gyro, hamburger, hotdog, katsu, kbbq, kebab, lasagna, lunch, mcchicken,
    mcflurry, meal, mochi, muffin, musubi, nacho, noodle, nugget, omelet, pancake, panini, parfait,
    pastry, pho, pie, pizza, plate, poke, pretzel, quesadilla, ramen, roll, salad, sandwich, scone,
    scoop, shawarma, slice, snack, soup, steak, sub, sundae, sushi, taco, takeout, tamale, tart,
    tender, teriyaki, thai, toast, vending, waffle, whopper, wing, wrap`,
  drink: `americano, beer, boba, brew, bull, cappuccino, celsius, chai, cider, cocktail, coffee,
    coke, cortado, drink, espresso, frappe, frappuccino, gatorade, gulp, horchata, juice, kombucha,
    latte, lemonade, macchiato, margarita, matcha, milkshake, mocha, monster, pepsi, pint, pitcher,
    refresher, seltzer, shake, slurpee, smoothie, soda, soju, sprite, tea, tequila, vodka, water,
    wine, yerba`,
  groceries: `almond, apple, avocado, bacon, banana, bean, beef, berry, blueberry, bread, broccoli,
    butter, carrot, cereal, cheese, chicken, egg, flour, fruit, garlic, granola, grape, grocery,
    ham, hummus, kimchi, lemon, lettuce, mango, meat, milk, oat, oatmeal, onion, orange, pasta,
    peach, peanut, pork, potato, produce, rice, salmon, salsa, sauce, spinach, strawberry, sugar,
    tofu, tomato, tortilla, tuna, turkey, vegetable, veggie, yogurt`,
  transportation: `airfare, bike, bus, cab, diesel, fare, ferry, flight, fuel, gas, gasoline,
    parking, plane, ride, scooter, shuttle, taxi, tire, toll, train, unleaded`,
  entertainment: `admission, album, bowling, concert, festival, game, golf, karaoke, movie, popcorn,
    show, ticket, vinyl`,
  shopping: `airpods, backpack, battery, beanie, blanket, boot, cable, candle, chair, charger,
    clothes, coat, decor, desk, detergent, dress, earbud, earring, fan, flower, frame, gift, glue,
    hanger, hat, headphone, helmet, hoodie, ipad, jacket, jeans, keyboard, lamp, laptop, legging,
    lipstick, makeup, mascara, mattress, monitor, mouse, mug, necklace, pants, perfume, pillow,
    plant, poster, rug, sandal, scarf, shirt, shoe, shorts, sneaker, sock, speaker, sponge, sticker,
    sunglasses, sweater, sweatshirt, tape, towel, umbrella, wallet`,
  housing: 'deposit, electric, electricity, internet, laundry, rent, utility, wifi',
  education: `binder, book, calculator, clicker, eraser, flashcard, folder, goggles, highlighter,
    lab, marker, notebook, pen, pencil, planner, printing, scantron, stapler, textbook, transcript,
    tuition, tutoring, workbook`,
  health: `advil, allergy, bandage, chapstick, conditioner, contacts, copay, cough, dayquil,
    deodorant, floss, flu, ibuprofen, lotion, medicine, meds, melatonin, moisturizer, mouthwash,
    nyquil, prescription, razor, sanitizer, shampoo, soap, sunscreen, tampon, therapy, tissue,
    toothbrush, toothpaste, tylenol, vitamin, yoga`,
  other: 'donation, dues, haircut, manicure, postage, stamp',
});

const pluralsOf = (word) => [`${word}s`, word.replace(/(o|ch|sh|s)$/, '$1es').replace(/y$/, 'ies')];

/** A Map from each word, singular or plural, to its category. */
export const GOODS = new Map(
  SINGULARS.flatMap(([word, category]) =>
    [word, ...pluralsOf(word)].map((form) => [form, category]),
  ),
);
