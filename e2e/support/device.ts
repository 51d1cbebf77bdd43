/** All that the page keeps in IndexedDB, as one text. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open("keyval-store"));
    const texts = await resultOf(database.transaction("keyval").objectStore("keyval").getAll());
    database.close();
    return texts.join();
  });

export const storedToken = (page) => page.evaluate(() => localStorage.getItem("token"));
