/** Compared before accents are dropped, or "uña" would be the article "una". */
export const fillerWords = `
  a about after an and any are as at be been but by can cannot cant do does
  doesn for from get gets got had has have he her him his how i if in is it its
  keeps me my no not of on or our out own s she since so some someone t that the
  their them they this to too up very was we when who with won herself himself
  bad cut need needs want wants help home house trouble problem problems service
  difficulty struggles struggling
  father mother dad mum mom grandma grandpa husband wife
  al algo alguien bien como con cuando de del desde el ella en es esta está
  estoy ha hace han hay la las le lo los mal mas más mi mis mucho muy para pero
  por que qué se sin su sus tengo tiene un una y ya puede puedo cuesta
  cortar cortarse necesita necesito quiero ayuda casa domicilio problema
  problemas servicio dificultad
  padre madre papá mamá abuelo abuela marido mujer`
  .trim()
  .split(/\s+/);

/** Fillers that join two words into one name, as in "botón de pánico". */
export const linkWords = ['of', 'de', 'del', 'para'];

/** Words whose neighbour may give them another sense, as in "hearing aid". */
export const vagueWords = `
  aid alarm bed break button chair crown custom dressing filling food
  free health hour information language loss lost replacement rest routine
  protection security sensor stay swap therapist therapy three total
  alarma barra botones cama cambio comida funda hora
  información medida pérdida perdido protección prótesis rueda salud seguridad
  silla terapia tres`
  .trim()
  .split(/\s+/);

/**
 * What families often look for besides home services. Each stops applying once
 * a catalogue has it in a name or among its search words.
 */
export const otherTrades = `
  doctor, gp, nursing, wound, bandage, stitches, ulcer, bed sore, pressure sore,
  injection, jab, vaccine, vaccination, insulin, catheter, blood, x ray, scan,
  oxygen, prescription, pharmacy, painkiller, pain killer, first aid, emergency,
  hearing, ear, eye, eyesight, glasses, optician, cataract, hair, hairdresser,
  ambulance, transport, taxi, bus, car, delivery, meals on wheels, rent, rental,
  hospital bed, scooter, telecare, panic button, panic alarm, personal alarm,
  fall alarm, fall detector, pendant, phone, computer, tv, television,
  dog, cat, pet, lawyer, solicitor, legal, insurance, palliative, funeral,
  médico, doctora, enfermería, herida, cura, vendaje, puntos, úlcera, escara,
  inyección, inyecciones, vacuna, insulina, sonda, sangre, análisis,
  radiografía, oxígeno, receta, farmacia, primeros auxilios, urgencia,
  audífono, oído, audición, ojo, vista, gafas, oculista, catarata, pelo,
  peluquería, ambulancia, transporte, traslado, coche, reparto, alquiler,
  alquilar, cama articulada, cama de hospital, grúa, teleasistencia,
  botón de pánico, detector de caídas, móvil, teléfono, ordenador, televisión,
  perro, gato, mascota, abogado, notario, paliativo, funeraria`.split(',');
