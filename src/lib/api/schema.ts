// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/about": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the address at which members reach the people who run this server. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["About"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange Apple's identity token for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AppleSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a link and a code, either of which signs in, creating the account if needed. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["EmailSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange Google's identity token for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ProviderSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an email address and its password for a session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PasswordSignIn"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell which identity providers are configured. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SignInProviders"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail the code that completes a registration. A known address gets the same response. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["Registration"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Challenge"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End the caller's session. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a mailed link or code for a session.
         * @description A refusal is 401 `invalid_credentials`, with `details.reason` `wrong_code` or `expired`.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionGrant"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find towns, streets, addresses, postcodes and parks, best match first. */
        get: {
            parameters: {
                query: {
                    q: string;
                    lat?: number | null;
                    lon?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GeocodeResults"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 while the database is reachable, else 503. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Health"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's account. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        /** Delete the caller's account and data. Their verified places stay, without an author. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        /** Change the caller's display name or language. */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ProfileChanges"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members whom the caller has blocked, the most recently blocked first. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BlockedMemberList"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Stop seeing a member's photos and unverified places. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    user_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        post?: never;
        /** Undo a block. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    user_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/contributions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's places and photos, newest first, hidden ones included. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Contributions"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a copy of the caller's data. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DataExport"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the caller's password and end their other sessions, or answer 403 `wrong_password`. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PasswordChange"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a photo's image. A hidden one needs the token of its uploader or a moderator. */
        get: {
            parameters: {
                query?: {
                    size?: components["schemas"]["ImageSize"];
                };
                header?: never;
                path: {
                    media_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/hidden": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the hidden places and photos, the most recently hidden first. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HiddenItemList"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/suspensions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the suspended members, the most recently suspended first. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SuspensionList"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the caller's photo. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    photo_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{photo_id}/unhide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Show a hidden photo again. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    photo_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the places in a viewport, or clusters when there are more than 300. */
        get: {
            parameters: {
                query: {
                    categories?: string;
                    verified?: boolean;
                    fenced?: boolean;
                    swimmingWater?: boolean;
                    dogsInside?: boolean;
                    bbox: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ViewportContent"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        /** Add a place. A repeat of the author's `id` changes nothing. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NewPlace"];
                };
            };
            responses: {
                /** @description A repeat of an earlier request */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/nearby": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the 50 places whose centroid is nearest, nearest first. */
        get: {
            parameters: {
                query: {
                    categories?: string;
                    verified?: boolean;
                    fenced?: boolean;
                    swimmingWater?: boolean;
                    dogsInside?: boolean;
                    lat: number;
                    lon: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceList"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to 8 places whose title holds every word of `q`. */
        get: {
            parameters: {
                query: {
                    q: string;
                    lat?: number | null;
                    lon?: number | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceList"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a place with its author, its photos and the caller's own feedback. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        /** Delete the caller's place with its photos, confirmations and ratings. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        /** Edit the caller's place. A new geometry or category resets its verification. */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PlaceChanges"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        trace?: never;
    };
    "/places/{place_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm a place from within 1,000 m. The third confirmation verifies it. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["DevicePosition"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a JPEG or PNG photo to a place. A repeat of the uploader's `id` changes nothing. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": components["schemas"]["NewPhoto"];
                };
            };
            responses: {
                /** @description A repeat of an earlier request */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Photo"];
                    };
                };
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Photo"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}/rating": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or replace the caller's rating. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NewRating"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PlaceDetail"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}/unhide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give a hidden place its earlier status back. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    place_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to 500 open reports. A target's reports are adjacent; flagged targets come first. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ReportQueue"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        /** Report a place or a photo. A repeat replaces the caller's open report on it. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NewReport"];
                };
            };
            responses: {
                /** @description A repeat of an earlier request */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Report"];
                    };
                };
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Report"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismiss every open report on this report's target. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    report_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Report"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/hide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide the target for this report's reason, and resolve every open report on it. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    report_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Report"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/metadata": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Describe the map data that the tiles show. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TileMetadata"];
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tiles/{z}/{x}/{y}.png": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the 512 px image of a 256 pt XYZ tile. */
        get: {
            parameters: {
                query?: {
                    v?: string | null;
                };
                header?: never;
                path: {
                    z: number;
                    x: number;
                    y: number;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/png": string;
                    };
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/suspension": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Suspend a member, who can then only read and delete the account. */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    user_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        post?: never;
        /** Lift a member's suspension. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    user_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                "4XX": components["responses"]["Error"];
                "5XX": components["responses"]["Error"];
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** About */
        About: {
            /** Contactemail */
            contactEmail: string;
        };
        /** AppleSignIn */
        AppleSignIn: {
            /**
             * Authorizationcode
             * @default null
             */
            authorizationCode?: string | null;
            /** Identitytoken */
            identityToken: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /**
             * Nonce
             * @description The token's nonce claim is its SHA-256, in hex.
             */
            nonce: string;
        };
        /** BlockedMemberList */
        BlockedMemberList: {
            /** Members */
            members: components["schemas"]["Member"][];
        };
        /**
         * Category
         * @enum {string}
         */
        Category: "offleash_zone" | "dog_beach" | "hospitality" | "water_point" | "wash_area" | "shop";
        /** Challenge */
        Challenge: {
            /**
             * Challengeid
             * Format: uuid
             */
            challengeId: string;
        };
        /** Contributions */
        Contributions: {
            /** Confirmationcount */
            confirmationCount: number;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
        };
        /**
         * Country
         * @enum {string}
         */
        Country: "NL" | "BE";
        /**
         * DataExport
         * @description All that is stored about a member, except secrets and what other members did.
         */
        DataExport: {
            account: components["schemas"]["ExportedAccount"];
            /** Blocks */
            blocks: components["schemas"]["ExportedBlock"][];
            /** Confirmations */
            confirmations: components["schemas"]["ExportedConfirmation"][];
            /**
             * Exportedat
             * Format: date-time
             */
            exportedAt: string;
            /** Identities */
            identities: components["schemas"]["ExportedIdentity"][];
            /** Moderationdecisions */
            moderationDecisions: components["schemas"]["ExportedDecision"][];
            /** Photos */
            photos: components["schemas"]["ExportedPhoto"][];
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
            /** Ratings */
            ratings: components["schemas"]["ExportedRating"][];
            /** Reports */
            reports: components["schemas"]["Report"][];
            /** Sessions */
            sessions: components["schemas"]["ExportedSession"][];
        };
        /**
         * DecisionKind
         * @enum {string}
         */
        DecisionKind: "hide" | "dismiss" | "unhide" | "suspend" | "lift_suspension";
        /** DevicePosition */
        DevicePosition: {
            /**
             * Accuracym
             * @default null
             */
            accuracyM?: number | null;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** EmailSignIn */
        EmailSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
        };
        /**
         * ErrorCode
         * @description Every value of `code`. The app translates each one.
         * @enum {string}
         */
        ErrorCode: "bad_request" | "validation_failed" | "not_found" | "method_not_allowed" | "payload_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "unauthorized" | "forbidden" | "invalid_credentials" | "wrong_password" | "display_name_required" | "suspended" | "mail_unavailable" | "duplicate_place" | "id_conflict" | "outside_coverage" | "invalid_polygon" | "place_hidden" | "own_place" | "already_confirmed" | "too_far" | "location_imprecise" | "photo_limit_reached" | "unsupported_image";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Details */
            details: {
                [key: string]: unknown;
            };
            /** Message */
            message: string;
        };
        /** ExportedAccount */
        ExportedAccount: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Displayname */
            displayName: string | null;
            /** Email */
            email: string | null;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Issuspended */
            isSuspended: boolean;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"];
            /**
             * Rulesacceptedat
             * Format: date-time
             */
            rulesAcceptedAt: string;
            /** Suspendedat */
            suspendedAt: string | null;
        };
        /** ExportedBlock */
        ExportedBlock: {
            blockedUser: components["schemas"]["Member"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ExportedConfirmation */
        ExportedConfirmation: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Distancem */
            distanceM: number;
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
        };
        /** ExportedDecision */
        ExportedDecision: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            kind: components["schemas"]["DecisionKind"];
            /** Photoid */
            photoId: string | null;
            /** Placeid */
            placeId: string | null;
        };
        /** ExportedIdentity */
        ExportedIdentity: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            provider: components["schemas"]["Provider"];
            /** Subject */
            subject: string;
        };
        /** ExportedPhoto */
        ExportedPhoto: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Height */
            height: number;
            /** Hidden */
            hidden: boolean;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Mediaid
             * Format: uuid
             */
            mediaId: string;
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
            uploader: components["schemas"]["Member"];
            /** Url */
            url: string;
            /** Width */
            width: number;
        };
        /** ExportedRating */
        ExportedRating: {
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
            /** Stars */
            stars: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** ExportedSession */
        ExportedSession: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * GeocodeKind
         * @enum {string}
         */
        GeocodeKind: "locality" | "municipality" | "district" | "neighbourhood" | "station" | "park" | "street" | "postcode" | "address";
        /** GeocodeResult */
        GeocodeResult: {
            country: components["schemas"]["Country"];
            kind: components["schemas"]["GeocodeKind"];
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * Matchedname
             * @description The alternate name that matched, such as Luik for Liège, if `name` did not.
             */
            matchedName: string | null;
            /** Name */
            name: string;
            /**
             * Parent
             * @description The town, municipality or province that it lies in.
             */
            parent: string | null;
        };
        /** GeocodeResults */
        GeocodeResults: {
            /** Results */
            results: components["schemas"]["GeocodeResult"][];
        };
        /**
         * GeometryType
         * @enum {string}
         */
        GeometryType: "point" | "polygon";
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** HiddenItem */
        HiddenItem: {
            /**
             * Hiddenat
             * Format: date-time
             */
            hiddenAt: string;
            hiddenBy: components["schemas"]["Member"] | null;
            reason: components["schemas"]["ReportReason"];
            target: components["schemas"]["ModerationTarget"];
        };
        /** HiddenItemList */
        HiddenItemList: {
            /** Items */
            items: components["schemas"]["HiddenItem"][];
        };
        /**
         * ImageSize
         * @enum {string}
         */
        ImageSize: "full" | "thumbnail";
        /**
         * Language
         * @enum {string}
         */
        Language: "nl" | "en" | "fr";
        /**
         * LeashPeriod
         * @description Dates are inclusive and may cross New Year; times may cross midnight.
         */
        LeashPeriod: {
            /** Enddate */
            endDate: string;
            /**
             * Endtime
             * @default null
             */
            endTime?: string | null;
            rule: components["schemas"]["LeashRule"];
            /** Startdate */
            startDate: string;
            /**
             * Starttime
             * @default null
             */
            startTime?: string | null;
        };
        /**
         * LeashRule
         * @enum {string}
         */
        LeashRule: "leashed" | "prohibited" | "off_leash";
        /**
         * Member
         * @description What anyone may see of a contributor.
         */
        Member: {
            /** Displayname */
            displayName: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /**
         * ModerationTarget
         * @description A preview of a place or photo. A photo has a `mediaId`, and its place's title.
         */
        ModerationTarget: {
            author: components["schemas"]["Member"] | null;
            category: components["schemas"]["Category"];
            /** Description */
            description: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isauthorsuspended */
            isAuthorSuspended: boolean;
            /** Mediaid */
            mediaId: string | null;
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
            /** Title */
            title: string;
            type: components["schemas"]["TargetType"];
        };
        /** NewPhoto */
        NewPhoto: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Id
             * Format: uuid
             */
            id?: string;
        };
        /**
         * NewPlace
         * @description A zone needs `polygon` and `seasonal`; any other place needs `point`.
         *
         *     Hospitality needs `venueType` and `dogsInside`, and `leashPeriods` need `defaultLeashRule`.
         */
        NewPlace: {
            /**
             * Allowduplicate
             * @default false
             */
            allowDuplicate?: boolean;
            category: components["schemas"]["Category"];
            /** @default null */
            defaultLeashRule?: components["schemas"]["LeashRule"] | null;
            /**
             * Description
             * @default null
             */
            description?: string | null;
            /**
             * Dogsinside
             * @default null
             */
            dogsInside?: boolean | null;
            /**
             * Haslighting
             * @default null
             */
            hasLighting?: boolean | null;
            /**
             * Hasswimmingwater
             * @default null
             */
            hasSwimmingWater?: boolean | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Isclosedinwinter
             * @default null
             */
            isClosedInWinter?: boolean | null;
            /**
             * Isfenced
             * @default null
             */
            isFenced?: boolean | null;
            /**
             * Leashperiods
             * @default null
             */
            leashPeriods?: components["schemas"]["LeashPeriod"][] | null;
            /** @default null */
            point?: components["schemas"]["Position"] | null;
            /**
             * Polygon
             * @default null
             */
            polygon?: [
                number,
                number
            ][] | null;
            /**
             * Seasonnote
             * @default null
             */
            seasonNote?: string | null;
            /**
             * Seasonal
             * @default null
             */
            seasonal?: boolean | null;
            /** Title */
            title: string;
            /** @default null */
            venueType?: components["schemas"]["VenueType"] | null;
        };
        /** NewRating */
        NewRating: {
            /** Stars */
            stars: number;
        };
        /** NewReport */
        NewReport: {
            /**
             * Note
             * @default
             */
            note?: string;
            reason: components["schemas"]["ReportReason"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            targetType: components["schemas"]["TargetType"];
        };
        /** PasswordChange */
        PasswordChange: {
            /**
             * Currentpassword
             * @description Required unless the session is under 10 minutes old.
             * @default null
             */
            currentPassword?: string | null;
            /** Password */
            password: string;
        };
        /** PasswordSignIn */
        PasswordSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** Photo */
        Photo: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Height */
            height: number;
            /** Hidden */
            hidden: boolean;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Mediaid
             * Format: uuid
             */
            mediaId: string;
            /**
             * Placeid
             * Format: uuid
             */
            placeId: string;
            uploader: components["schemas"]["Member"];
            /** Width */
            width: number;
        };
        /**
         * PlaceChanges
         * @description An omitted field keeps its value, and null clears it. The rules of NewPlace apply.
         */
        PlaceChanges: {
            /** @default null */
            category?: components["schemas"]["Category"] | null;
            /** @default null */
            defaultLeashRule?: components["schemas"]["LeashRule"] | null;
            /**
             * Description
             * @default null
             */
            description?: string | null;
            /**
             * Dogsinside
             * @default null
             */
            dogsInside?: boolean | null;
            /**
             * Haslighting
             * @default null
             */
            hasLighting?: boolean | null;
            /**
             * Hasswimmingwater
             * @default null
             */
            hasSwimmingWater?: boolean | null;
            /**
             * Isclosedinwinter
             * @default null
             */
            isClosedInWinter?: boolean | null;
            /**
             * Isfenced
             * @default null
             */
            isFenced?: boolean | null;
            /**
             * Leashperiods
             * @default null
             */
            leashPeriods?: components["schemas"]["LeashPeriod"][] | null;
            /** @default null */
            point?: components["schemas"]["Position"] | null;
            /**
             * Polygon
             * @default null
             */
            polygon?: [
                number,
                number
            ][] | null;
            /**
             * Seasonnote
             * @default null
             */
            seasonNote?: string | null;
            /**
             * Seasonal
             * @default null
             */
            seasonal?: boolean | null;
            /**
             * Title
             * @default null
             */
            title?: string | null;
            /** @default null */
            venueType?: components["schemas"]["VenueType"] | null;
        };
        /** PlaceCluster */
        PlaceCluster: {
            /** Count */
            count: number;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** PlaceDetail */
        PlaceDetail: {
            /** Aream2 */
            areaM2: number | null;
            author: components["schemas"]["Member"] | null;
            /** Authorid */
            authorId: string | null;
            category: components["schemas"]["Category"];
            centroid: components["schemas"]["Position"];
            /** Confirmcount */
            confirmCount: number;
            country: components["schemas"]["Country"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            defaultLeashRule: components["schemas"]["LeashRule"] | null;
            /** Description */
            description: string;
            /** Dogsinside */
            dogsInside: boolean | null;
            geometryType: components["schemas"]["GeometryType"];
            /** Hasconfirmed */
            hasConfirmed: boolean;
            /** Haslighting */
            hasLighting: boolean | null;
            /** Hasswimmingwater */
            hasSwimmingWater: boolean | null;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isclosedinwinter */
            isClosedInWinter: boolean | null;
            /** Isfenced */
            isFenced: boolean | null;
            /** Leashperiods */
            leashPeriods: components["schemas"]["LeashPeriod"][];
            /** Ownrating */
            ownRating: number | null;
            /** Photos */
            photos: components["schemas"]["Photo"][];
            point: components["schemas"]["Position"] | null;
            /** Polygon */
            polygon: [
                number,
                number
            ][] | null;
            /** Ratingaverage */
            ratingAverage: number | null;
            /** Ratingcount */
            ratingCount: number;
            /** Ratingsum */
            ratingSum: number;
            /** Seasonnote */
            seasonNote: string | null;
            /** Seasonal */
            seasonal: boolean | null;
            status: components["schemas"]["PlaceStatus"];
            /** Thumbnailmediaid */
            thumbnailMediaId: string | null;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            venueType: components["schemas"]["VenueType"] | null;
        };
        /** PlaceList */
        PlaceList: {
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
        };
        /**
         * PlaceStatus
         * @enum {string}
         */
        PlaceStatus: "unverified" | "verified" | "hidden";
        /** PlaceSummary */
        PlaceSummary: {
            /** Aream2 */
            areaM2: number | null;
            /** Authorid */
            authorId: string | null;
            category: components["schemas"]["Category"];
            centroid: components["schemas"]["Position"];
            /** Confirmcount */
            confirmCount: number;
            country: components["schemas"]["Country"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            defaultLeashRule: components["schemas"]["LeashRule"] | null;
            /** Description */
            description: string;
            /** Dogsinside */
            dogsInside: boolean | null;
            geometryType: components["schemas"]["GeometryType"];
            /** Haslighting */
            hasLighting: boolean | null;
            /** Hasswimmingwater */
            hasSwimmingWater: boolean | null;
            hiddenReason: components["schemas"]["ReportReason"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Isclosedinwinter */
            isClosedInWinter: boolean | null;
            /** Isfenced */
            isFenced: boolean | null;
            /** Leashperiods */
            leashPeriods: components["schemas"]["LeashPeriod"][];
            point: components["schemas"]["Position"] | null;
            /** Polygon */
            polygon: [
                number,
                number
            ][] | null;
            /** Ratingaverage */
            ratingAverage: number | null;
            /** Ratingcount */
            ratingCount: number;
            /** Ratingsum */
            ratingSum: number;
            /** Seasonnote */
            seasonNote: string | null;
            /** Seasonal */
            seasonal: boolean | null;
            status: components["schemas"]["PlaceStatus"];
            /** Thumbnailmediaid */
            thumbnailMediaId: string | null;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            venueType: components["schemas"]["VenueType"] | null;
        };
        /** Position */
        Position: {
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /**
         * Profile
         * @description The caller's own account.
         */
        Profile: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Displayname */
            displayName: string | null;
            /** Email */
            email: string | null;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Issuspended */
            isSuspended: boolean;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"];
        };
        /**
         * ProfileChanges
         * @description A field that is absent or null stays as it is.
         */
        ProfileChanges: {
            /**
             * Displayname
             * @default null
             */
            displayName?: string | null;
            /** @default null */
            language?: components["schemas"]["Language"] | null;
        };
        /**
         * Provider
         * @enum {string}
         */
        Provider: "apple" | "google";
        /** ProviderSignIn */
        ProviderSignIn: {
            /** Identitytoken */
            identityToken: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /**
             * Nonce
             * @description The token's nonce claim is its SHA-256, in hex.
             */
            nonce: string;
        };
        /** QueuedReport */
        QueuedReport: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Flagged */
            flagged: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
            reason: components["schemas"]["ReportReason"];
            reporter: components["schemas"]["Member"];
            state: components["schemas"]["ReportState"];
            target: components["schemas"]["ModerationTarget"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            targetType: components["schemas"]["TargetType"];
        };
        /** Registration */
        Registration: {
            /** Displayname */
            displayName: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** @default nl */
            language?: components["schemas"]["Language"];
            /** Password */
            password: string;
        };
        /** Report */
        Report: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string;
            reason: components["schemas"]["ReportReason"];
            state: components["schemas"]["ReportState"];
            /**
             * Targetid
             * Format: uuid
             */
            targetId: string;
            targetType: components["schemas"]["TargetType"];
        };
        /** ReportQueue */
        ReportQueue: {
            /** Reports */
            reports: components["schemas"]["QueuedReport"][];
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "wrong" | "closed" | "unsafe" | "inappropriate" | "other";
        /**
         * ReportState
         * @enum {string}
         */
        ReportState: "open" | "resolved" | "dismissed";
        /**
         * Role
         * @enum {string}
         */
        Role: "member" | "moderator";
        /** SessionGrant */
        SessionGrant: {
            /** Token */
            token: string;
            user: components["schemas"]["Profile"];
        };
        /**
         * SignInProviders
         * @description The OAuth client ids. Each is null where that sign-in is not configured.
         */
        SignInProviders: {
            /** Appleclientid */
            appleClientId: string | null;
            /** Googleandroidclientid */
            googleAndroidClientId: string | null;
            /** Googleiosclientid */
            googleIosClientId: string | null;
        };
        /** Suspension */
        Suspension: {
            member: components["schemas"]["Member"];
            /**
             * Suspendedat
             * Format: date-time
             */
            suspendedAt: string;
            suspendedBy: components["schemas"]["Member"] | null;
        };
        /** SuspensionList */
        SuspensionList: {
            /** Suspensions */
            suspensions: components["schemas"]["Suspension"][];
        };
        /**
         * TargetType
         * @enum {string}
         */
        TargetType: "place" | "photo";
        /** TileBounds */
        TileBounds: {
            /** East */
            east: number;
            /** North */
            north: number;
            /** South */
            south: number;
            /** West */
            west: number;
        };
        /** TileMetadata */
        TileMetadata: {
            /** Attribution */
            attribution: string;
            /** Detailbounds */
            detailBounds: components["schemas"]["TileBounds"][];
            /** Maxzoom */
            maxZoom: number;
            /**
             * Overviewmaxzoom
             * @description Past this zoom, only `detailBounds` has streets.
             */
            overviewMaxZoom: number;
            /**
             * Version
             * @description Changes with the tiles. Send it as `v` in tile URLs.
             */
            version: string;
        };
        /**
         * VenueType
         * @enum {string}
         */
        VenueType: "cafe" | "restaurant" | "hotel" | "other";
        /**
         * Verification
         * @description Either the `token` of a mailed link, or a `challengeId` with its mailed `code`.
         */
        Verification: {
            /**
             * Challengeid
             * @default null
             */
            challengeId?: string | null;
            /**
             * Code
             * @default null
             */
            code?: string | null;
            /**
             * Token
             * @default null
             */
            token?: string | null;
        };
        /**
         * ViewportContent
         * @description Up to 300 places and no clusters, or clusters and no places.
         */
        ViewportContent: {
            /** Clusters */
            clusters: components["schemas"]["PlaceCluster"][];
            /** Places */
            places: components["schemas"]["PlaceSummary"][];
        };
    };
    responses: {
        /** @description An error */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorResponse"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
