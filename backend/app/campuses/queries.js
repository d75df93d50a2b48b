export const activeCampuses = (db) => db('campuses').where({ active: true }).orderBy('name');
