export type WeatherPort = object;
